import type { InvoiceRow } from './tables';
import type { Invoice } from '@shipiao/domain';

/** Converts a row to the API model. The response schema strips the internal columns. */
export function toInvoice(row: InvoiceRow): Invoice {
  const { format, pages } = row.location;
  return {
    ...row,
    imageFileKey: format === 'image' ? row.fileKey : null,
    originalFileKey: format === 'image' ? null : row.fileKey,
    originalFormat: format === 'image' ? 'none' : format,
    pageCount: pages.length,
    verifiedAt: row.verifiedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}
