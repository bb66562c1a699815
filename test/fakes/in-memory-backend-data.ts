import { ApiError } from '@/services/api/api-error';

import type { EndpointResponse, Folder, Invoice, invoiceEndpoints } from '@shipiao/domain';

/** The records of the in-memory backend, with a change log for the sync cursor. */
export class BackendData {
  readonly folders = new Map<string, Folder>();
  private readonly invoices = new Map<string, Invoice>();
  private readonly changedInvoiceIds: string[] = [];

  getInvoices(): Invoice[] {
    return [...this.invoices.values()];
  }

  getInvoice(invoiceId: string): Invoice {
    const invoice = this.invoices.get(invoiceId);
    if (!invoice) throw new ApiError('not_found');
    return invoice;
  }

  putInvoice(invoice: Invoice): Invoice {
    this.invoices.set(invoice.id, invoice);
    this.changedInvoiceIds.push(invoice.id);
    return invoice;
  }

  updateInvoice(invoiceId: string, fields: Partial<Invoice>): Invoice {
    return this.putInvoice({ ...this.getInvoice(invoiceId), ...fields });
  }

  deleteInvoice(invoiceId: string): void {
    this.invoices.delete(invoiceId);
    this.changedInvoiceIds.push(invoiceId);
  }

  listChanges(since = '0'): EndpointResponse<typeof invoiceEndpoints.listChanges> {
    const changedIds = [...new Set(this.changedInvoiceIds.slice(Number(since)))];
    return {
      invoices: changedIds.flatMap((id) => this.invoices.get(id) ?? []),
      deletedIds: changedIds.filter((id) => !this.invoices.has(id)),
      cursor: String(this.changedInvoiceIds.length),
      hasMore: false,
    };
  }

  getFolder(folderId: string): Folder {
    const folder = this.folders.get(folderId);
    if (!folder) throw new ApiError('not_found');
    return folder;
  }

  putFolder(folder: Folder): Folder {
    this.folders.set(folder.id, folder);
    return folder;
  }
}
