import { fileTypeFromBuffer } from 'file-type';

import { DocumentError } from './errors';
import { decodeXmlText } from './xml';
import { listZipEntries } from './zip';

export type FileFormat = 'image' | 'pdf' | 'ofd' | 'xml' | 'zip';

const IMAGE_EXTENSIONS = ['jpg', 'png', 'apng', 'webp', 'gif', 'tif', 'avif', 'bmp'];
/** PDF readers accept a header anywhere in the first kilobyte. */
const HEADER_BYTES = 1024;

function createUnsupportedError(formatName: string): DocumentError {
  return new DocumentError(
    'unsupported_format',
    `${formatName} is not supported. Use PDF, OFD, XML, ZIP, JPEG, PNG or WebP.`,
  );
}

async function detectArchiveFormat(bytes: Uint8Array): Promise<FileFormat> {
  const names = (await listZipEntries(bytes)).map((entry) => entry.name);
  if (names.includes('[Content_Types].xml')) throw createUnsupportedError('An Office document');
  return names.some((name) => /^\/?OFD\.xml$/i.test(name)) ? 'ofd' : 'zip';
}

/** Detects the format from content, since senders often get extensions and MIME types wrong. */
export async function detectFormat(bytes: Uint8Array): Promise<FileFormat> {
  if (bytes.length === 0) throw new DocumentError('empty_file', 'The file is empty.');

  const header = Buffer.from(bytes.subarray(0, HEADER_BYTES));
  // Checked first: file-type would unpack entries, and a stored entry may contain a PDF header.
  if (header.toString('latin1', 0, 2) === 'PK') return detectArchiveFormat(bytes);

  const extension = (await fileTypeFromBuffer(bytes))?.ext;
  if (extension && IMAGE_EXTENSIONS.includes(extension)) return 'image';
  if (extension && extension !== 'pdf' && extension !== 'xml') {
    throw createUnsupportedError(extension.toUpperCase());
  }
  if (header.includes('%PDF-')) return 'pdf';

  const text = decodeXmlText(header);
  if (/<(?:!doctype )?html\b/i.test(text)) throw createUnsupportedError('HTML');
  if (text.startsWith('<')) return 'xml';
  throw createUnsupportedError('This file format');
}
