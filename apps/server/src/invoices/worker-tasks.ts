import { readFile } from 'node:fs/promises';

import {
  readArchiveEntries,
  renderPreviewPage,
  type RecognizedInvoice,
} from '@shipiao/recognition';

export async function renderFilePreview(
  filePath: string,
  invoice: Pick<RecognizedInvoice, 'location' | 'fields'>,
  pageIndex: number,
): Promise<Uint8Array> {
  return renderPreviewPage(await readFile(filePath), invoice, pageIndex);
}

export async function readArchiveFileEntries(
  filePath: string,
  entryIndexesList: number[][],
): Promise<Uint8Array[]> {
  return readArchiveEntries(await readFile(filePath), entryIndexesList);
}
