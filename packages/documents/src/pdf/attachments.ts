import { readBytes, withMemory, WORD_BYTES, type Pdfium } from './memory';
import { MAX_XML_BYTES } from '../limits';

import type { DocumentHandle } from './handles';

const MAX_ATTACHMENT_COUNT = 100;

function readAttachment(api: Pdfium, attachment: number): Uint8Array | null {
  return withMemory(api, WORD_BYTES, (sizePointer) => {
    if (!api.FPDFAttachment_GetFile(attachment, 0, 0, sizePointer)) return null;
    const byteCount = api.pdfium.getValue(sizePointer, 'i32');
    if (byteCount <= 0 || byteCount > MAX_XML_BYTES) return null;
    return withMemory(api, byteCount, (buffer) => {
      api.FPDFAttachment_GetFile(attachment, buffer, byteCount, sizePointer);
      return readBytes(api, buffer, byteCount);
    });
  });
}

/** Returns the embedded files that are small enough to be parsed as XML. */
export function readPdfAttachments({ api, document }: DocumentHandle): Uint8Array[] {
  const count = Math.min(api.FPDFDoc_GetAttachmentCount(document), MAX_ATTACHMENT_COUNT);
  return Array.from({ length: count }, (_, index) =>
    readAttachment(api, api.FPDFDoc_GetAttachment(document, index)),
  ).filter((bytes) => bytes !== null);
}
