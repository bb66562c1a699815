import { readIndex, type OfdBody } from './body';
import { findPart } from './package';
import { findChild, findDescendants, getChildren, getText } from '../xml';

import type { OfdPage } from './model';
import type { NamedValue } from '../paged-document';

export function readCustomData({ element }: OfdBody): NamedValue[] {
  return getChildren(findChild(element, 'DocInfo', 'CustomDatas')).map((customData) => ({
    name: customData.getAttribute('Name') ?? '',
    value: getText(customData),
  }));
}

function indexTextObjects(pagesById: Map<string | null, OfdPage>): Map<string, string> {
  const textsByKey = new Map<string, string>();
  for (const [pageId, page] of pagesById) {
    for (const object of page.objects) {
      if (object.type !== 'text') continue;
      const text = object.characters.map((character) => character.text).join('');
      textsByKey.set(`${pageId} ${object.id}`, text);
    }
  }
  return textsByKey;
}

/** Resolves each custom tag to the joined text of the page objects that it references. */
export function readCustomTags(
  body: OfdBody,
  pagesById: Map<string | null, OfdPage>,
): NamedValue[] {
  const textsByKey = indexTextObjects(pagesById);
  return readIndex(body, 'CustomTags')
    .flatMap(({ indexPart, location }) => findDescendants(findPart(indexPart, location)?.root, '*'))
    .map((tag) => ({
      name: tag.localName ?? '',
      value: getChildren(tag, 'ObjectRef')
        .map((ref) => textsByKey.get(`${ref.getAttribute('PageRef')} ${getText(ref)}`) ?? '')
        .join(''),
    }))
    .filter(({ value }) => value !== '');
}
