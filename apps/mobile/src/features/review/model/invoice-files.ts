import type { Invoice } from '@shipiao/domain';

export function getPreviewPagePath(invoiceId: string, pageIndex: number): string {
  return `/invoices/${invoiceId}/pages/${pageIndex}`;
}

export function getOriginalFileName(invoice: Invoice): string {
  const baseName = [invoice.sellerName, invoice.invoiceNumber].filter(Boolean).join('_');
  return `${baseName || invoice.id}.${invoice.originalFormat}`;
}
