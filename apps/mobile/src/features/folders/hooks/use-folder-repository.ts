import { useQueryClient } from '@tanstack/react-query';

import { useInvoiceStore } from '@/features/sync/hooks/use-invoices';
import { useApi } from '@/providers/session-context';

import { createFolderRepository, type FolderRepository } from '../folder-repository';

export function useFolderRepository(): FolderRepository {
  const api = useApi();
  const queryClient = useQueryClient();
  const invoiceStore = useInvoiceStore();
  return createFolderRepository({ api, queryClient, invoiceStore });
}
