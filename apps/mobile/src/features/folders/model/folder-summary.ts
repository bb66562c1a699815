import {
  computeTotals,
  getReimbursementExclusionReason,
  groupBy,
  type Folder,
  type Invoice,
  type InvoiceTotals,
  type InvoiceType,
} from '@shipiao/domain';

export interface FolderContents {
  invoices: readonly Invoice[];
  totals: InvoiceTotals;
}

export interface FolderSummary extends FolderContents {
  folder: Folder;
  /** When the folder was created or one of its invoices last changed. */
  lastActivityAt: string;
}

export interface FolderSummaries {
  unfiled: FolderContents;
  summaries: FolderSummary[];
}

export interface TypeShare {
  type: InvoiceType;
  invoiceCount: number;
  totalAmount: number;
}

interface DateSpan {
  from: string;
  to: string;
}

function getLastActivity(folder: Folder, invoices: readonly Invoice[]): string {
  return invoices.reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    folder.createdAt,
  );
}

/**
 * Folders and invoices sync separately, so an invoice can refer to a folder that is not in
 * `folders`. It counts as unfiled, which keeps the parts adding up to the account.
 */
export function summarizeFolders(
  folders: readonly Folder[],
  invoices: readonly Invoice[],
): FolderSummaries {
  const folderIds = new Set<string | null>(folders.map((folder) => folder.id));
  const groups = groupBy(invoices, ({ folderId }) => (folderIds.has(folderId) ? folderId : null));

  function getContents(folderId: string | null): FolderContents {
    const folderInvoices = groups.get(folderId) ?? [];
    return { invoices: folderInvoices, totals: computeTotals(folderInvoices) };
  }

  return {
    unfiled: getContents(null),
    summaries: folders.map((folder) => {
      const contents = getContents(folder.id);
      return { ...contents, folder, lastActivityAt: getLastActivity(folder, contents.invoices) };
    }),
  };
}

/** Returns a share for each type that occurs, largest amount first. */
export function getTypeShares(invoices: readonly Invoice[]): TypeShare[] {
  const invoicesByType = groupBy(invoices, (invoice) => invoice.type);
  return Array.from(invoicesByType, ([type, typeInvoices]) => ({
    type,
    invoiceCount: typeInvoices.length,
    totalAmount: computeTotals(typeInvoices).totalAmount,
  })).sort((first, second) => second.totalAmount - first.totalAmount);
}

/** Returns the earliest and latest of `dates`, or null if none is known. */
export function getDateSpan(dates: readonly (string | null)[]): DateSpan | null {
  const knownDates = dates.filter((date) => date !== null);
  if (knownDates.length === 0) return null;
  return {
    from: knownDates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    to: knownDates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

/** Returns the total, in fen, of the invoices that could join a new reimbursement. */
export function getUnclaimedAmount(invoices: readonly Invoice[]): number {
  const claimableInvoices = invoices.filter(
    (invoice) => getReimbursementExclusionReason(invoice, null) === null,
  );
  return computeTotals(claimableInvoices).totalAmount;
}
