import { invoiceFieldsSchema } from '@shipiao/domain';

import { getInvoiceRow } from './invoice-repository';
import { createNotFoundError } from '../http/api-error';

import type { ServerContext } from '../context';

/** Returns a preview page as a JPEG. It is rendered on first request and then cached. */
export async function getPreviewPage(
  { db, documentPool, fileStore }: ServerContext,
  userId: string,
  { id, pageIndex }: { id: string; pageIndex: number },
): Promise<Buffer> {
  const row = await getInvoiceRow({ db, userId }, id);
  const { fileKey, location } = row;
  if (pageIndex >= location.pages.length) throw createNotFoundError('Page', String(pageIndex));

  return fileStore.readOrCreateDerived(userId, fileKey, `${row.id}-${pageIndex}.jpg`, () =>
    documentPool.run(
      'renderFilePreview',
      fileStore.getPath(userId, fileKey),
      { location, fields: invoiceFieldsSchema.parse(row) },
      pageIndex,
    ),
  );
}
