import { parseBox } from './attributes';
import { readIndex, type OfdBody, type PageReference } from './body';
import { readObjects } from './objects';
import { findPart, requirePart, type OfdPart } from './package';
import { loadResources } from './resources';
import { findChild, getChildren, getText, type XmlElement } from '../xml';

import type { OfdObject, OfdPage } from './model';
import type { Size } from '../geometry';

const A4_SIZE: Size = { width: 210, height: 297 };
const MIN_PAGE_SIDE = 1;
const MAX_TEMPLATE_COUNT = 8;

/** `areas` is in order of precedence. */
function readPageSize(areas: (XmlElement | undefined)[]): Size {
  const { width, height } =
    areas
      .map((area) => parseBox(getText(findChild(area, 'PhysicalBox'))))
      .find((box) => Math.min(box.width, box.height) >= MIN_PAGE_SIDE) ?? A4_SIZE;
  return { width, height };
}

function findTemplates(page: OfdPart, body: OfdBody, zOrder: string): OfdPart[] {
  const templateIds = getChildren(page.root, 'Template')
    .filter((template) => (template.getAttribute('ZOrder') ?? 'Background') === zOrder)
    .map((template) => template.getAttribute('TemplateID'));
  const templatePages = getChildren(body.commonData, 'TemplatePage');
  return templateIds
    .slice(0, MAX_TEMPLATE_COUNT)
    .map((id) => templatePages.find((template) => template.getAttribute('ID') === id))
    .map((template) => template && findPart(body.documentPart, template.getAttribute('BaseLoc')))
    .filter((part) => part !== undefined);
}

function findAppearances({ body, id }: PageReference): XmlElement[] {
  const entry = readIndex(body, 'Annotations').find(
    ({ element }) => element.getAttribute('PageID') === id,
  );
  return getChildren(entry && findPart(entry.indexPart, entry.location)?.root)
    .filter((annotation) => annotation.getAttribute('Visible') !== 'false')
    .flatMap((annotation) => getChildren(annotation, 'Appearance'));
}

function readContent(parts: OfdPart[], reference: PageReference): OfdObject[] {
  const pageResources = parts.flatMap((part) => [
    ...loadResources(part, getChildren(part.root, 'PageRes')),
  ]);
  return readObjects(
    [...parts.flatMap((part) => getChildren(part.root, 'Content')), ...findAppearances(reference)],
    new Map([...reference.body.resources, ...pageResources]),
  );
}

/** Reads a page with its templates and annotations. Signature seals are read separately. */
export function readPage(reference: PageReference): OfdPage {
  const { body } = reference;
  const page = requirePart(body.documentPart, reference.location);
  const parts = [
    ...findTemplates(page, body, 'Background'),
    ...findTemplates(page, body, 'Body'),
    page,
    ...findTemplates(page, body, 'Foreground'),
  ];
  const areas = [page, ...parts].map((part) => findChild(part.root, 'Area'));
  return {
    ...readPageSize([...areas, findChild(body.commonData, 'PageArea')]),
    objects: readContent(parts, reference),
  };
}
