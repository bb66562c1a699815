import { findFile, findPart, requirePart, type OfdDirectory, type OfdPart } from './package';
import { loadResources, type Resources } from './resources';
import { assertPageCount } from '../limits';
import { findChild, getChildren, getText, type XmlElement } from '../xml';

/** One document of the package. Nearly every package has exactly one. */
export interface OfdBody {
  /** OFD.xml, and the DocBody element in it. */
  entryPart: OfdPart;
  element: XmlElement;
  /** Document.xml. */
  documentPart: OfdPart;
  commonData: XmlElement | undefined;
  resources: Resources;
}

export interface PageReference {
  body: OfdBody;
  /** What annotations, tags and seals refer to the page by. It is not an index. */
  id: string | null;
  location: string | null;
}

function readBody(entryPart: OfdPart, element: XmlElement): OfdBody {
  const documentPart = requirePart(entryPart, getText(findChild(element, 'DocRoot')));
  const commonData = findChild(documentPart.root, 'CommonData');
  const resources = loadResources(documentPart, [
    ...getChildren(commonData, 'PublicRes'),
    ...getChildren(commonData, 'DocumentRes'),
  ]);
  return { entryPart, element, documentPart, commonData, resources };
}

/** Lists the pages of all documents. A page file that no document lists is ignored. */
export function listPages(packageRoot: OfdDirectory): PageReference[] {
  const entryPart = requirePart(packageRoot, 'OFD.xml');
  const pages = getChildren(entryPart.root, 'DocBody').flatMap((element) => {
    const body = readBody(entryPart, element);
    return getChildren(findChild(body.documentPart.root, 'Pages'), 'Page').map((page) => ({
      body,
      id: page.getAttribute('ID'),
      location: page.getAttribute('BaseLoc'),
    }));
  });
  assertPageCount(pages.length);
  return pages;
}

interface IndexEntry {
  indexPart: OfdPart;
  element: XmlElement;
  location: string;
}

/** Reads an index file that Document.xml names. Each entry points to a file by FileLoc. */
export function readIndex(
  { documentPart }: OfdBody,
  indexName: 'Annotations' | 'Attachments' | 'CustomTags',
): IndexEntry[] {
  const indexPart = findPart(documentPart, getText(findChild(documentPart.root, indexName)));
  if (!indexPart) return [];
  return getChildren(indexPart.root).map((element) => ({
    indexPart,
    element,
    location: getText(findChild(element, 'FileLoc')),
  }));
}

export function readOfdAttachments(body: OfdBody): Uint8Array[] {
  return readIndex(body, 'Attachments')
    .map(
      ({ indexPart, location }) =>
        findFile(indexPart, location) ?? findFile(body.documentPart, location),
    )
    .filter((bytes) => bytes !== undefined);
}
