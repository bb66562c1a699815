import { useInvoices } from '@/features/sync/hooks/use-invoices';

import { useFolders } from './use-folders';
import { summarizeFolders, type FolderSummaries } from '../model/folder-summary';

import type { LoadState } from '@/components/data-boundary';

interface FolderSummariesResult extends FolderSummaries {
  loadState: LoadState;
  /** False while folders or invoices are missing, when the summaries would be misleading. */
  isLoaded: boolean;
}

export function useFolderSummaries(): FolderSummariesResult {
  const { folders, ...folderState } = useFolders();
  const { invoices, ...invoiceState } = useInvoices();
  const { unfiled, summaries } = summarizeFolders(folders, invoices);
  const hasInvoiceData = invoices.length > 0 || !(invoiceState.isLoading || invoiceState.error);

  return {
    unfiled,
    summaries,
    isLoaded: folderState.isLoaded && hasInvoiceData,
    loadState: {
      isLoading: folderState.isLoading || invoiceState.isLoading,
      error: folderState.error ?? invoiceState.error,
      refresh: () => Promise.all([folderState.refresh(), invoiceState.refresh()]),
    },
  };
}
