import { DOMParser, ParseError, type Element } from '@xmldom/xmldom';
import { decodeBuffer } from 'encoding-sniffer';

import { DocumentError, ignoreDocumentError } from './errors';
import { MAX_XML_BYTES, MEGABYTE } from './limits';

export type XmlElement = Element;

// One OFD writer emits an empty namespace prefix: <:root xmlns:="">.
const EMPTY_PREFIX_PATTERN = /(<\/?):|\sxmlns:="[^"<]*"/g;

export function decodeXmlText(bytes: Uint8Array): string {
  return decodeBuffer(Buffer.from(bytes), { defaultEncoding: 'utf-8' }).trim();
}

function parseRootElement(text: string): XmlElement | null {
  // Recoverable errors, such as a bare "&", are ignored. Fatal ones throw whatever onError does.
  const parser = new DOMParser({ locator: false, onError: () => undefined });
  try {
    return parser.parseFromString(text, 'text/xml').documentElement;
  } catch (error) {
    if (error instanceof ParseError) return null;
    throw error;
  }
}

/** Returns the root element. DTD entities are not expanded. */
export function parseXml(bytes: Uint8Array): XmlElement {
  if (bytes.length > MAX_XML_BYTES) {
    throw new DocumentError(
      'file_too_large',
      `The XML is ${bytes.length} bytes long; the limit is ${MAX_XML_BYTES / MEGABYTE} MB.`,
    );
  }
  const root = parseRootElement(decodeXmlText(bytes).replace(EMPTY_PREFIX_PATTERN, '$1'));
  if (root === null) throw new DocumentError('corrupt_file', 'The XML is malformed or truncated.');
  return root;
}

/** Parses a part that the document is usable without, such as an attachment. */
export function parseOptionalXml(bytes: Uint8Array): XmlElement | undefined {
  try {
    return parseXml(bytes);
  } catch (error) {
    return ignoreDocumentError(error);
  }
}

// Namespace prefixes and URIs differ between issuers, so elements are matched by local name.

export function getChildren(parent: XmlElement | undefined, localName?: string): XmlElement[] {
  const children: XmlElement[] = [];
  for (let node = parent?.firstChild; node; node = node.nextSibling) {
    const isMatch = localName === undefined || node.localName === localName;
    if (node.nodeType === node.ELEMENT_NODE && isMatch) children.push(node as XmlElement);
  }
  return children;
}

/** Follows `path` through the first child of each name. */
export function findChild(
  parent: XmlElement | undefined,
  ...path: string[]
): XmlElement | undefined {
  return path.reduce((element, localName) => getChildren(element, localName)[0], parent);
}

/** Returns matches in document order. "*" matches every element. */
export function findDescendants(root: XmlElement | undefined, localName: string): XmlElement[] {
  return root ? [...root.getElementsByTagNameNS('*', localName)] : [];
}

export function getText(element: XmlElement | undefined): string {
  return element?.textContent?.trim() ?? '';
}
