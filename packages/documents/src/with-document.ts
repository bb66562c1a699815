import { openOfd } from './ofd/open-ofd';
import { openPdf } from './pdf/open-pdf';

import type { PagedDocument } from './paged-document';
import type { UnpackQuota } from './zip';

interface PagedFile {
  bytes: Uint8Array;
  format: 'pdf' | 'ofd';
  /** The quota of the archive that contains the file, if any. */
  quota?: UnpackQuota;
}

/** Opens a PDF or OFD for the duration of `callback`. */
export async function withDocument<Result>(
  { bytes, format, quota }: PagedFile,
  callback: (document: PagedDocument) => Result | Promise<Result>,
): Promise<Result> {
  const document = await (format === 'pdf' ? openPdf(bytes) : openOfd(bytes, quota));
  try {
    return await callback(document);
  } finally {
    document.close();
  }
}
