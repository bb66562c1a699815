import { getBeijingDate, type GeneratedFile } from '@shipiao/domain';

import { createBaseName } from '../exports/file-names';
import { saveGeneratedFile } from '../exports/save-generated-file';
import { getInvoiceRows } from '../invoices/invoice-repository';
import { toInvoice } from '../invoices/to-invoice';

import type { ServerContext } from '../context';

/** Merges the invoices into one A4 PDF, in the order of `invoiceIds`. */
export async function createPrintJob(
  context: ServerContext,
  userId: string,
  invoiceIds: string[],
): Promise<GeneratedFile> {
  const rows = await getInvoiceRows({ db: context.db, userId }, invoiceIds);
  const items = rows.map((row) => ({
    invoice: toInvoice(row),
    location: row.location,
    filePath: context.fileStore.getPath(userId, row.fileKey),
  }));
  return saveGeneratedFile(context, userId, {
    baseName: createBaseName(['合并打印', `${items.length}张`, getBeijingDate()]),
    extension: 'pdf',
    content: await context.documentPool.run('renderPrintJob', items),
  });
}
