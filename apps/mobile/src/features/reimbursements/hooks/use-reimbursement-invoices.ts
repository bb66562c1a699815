import { useInvoices } from '@/features/sync/hooks/use-invoices';

import type { Invoice } from '@shipiao/domain';

export function useReimbursementInvoices(reimbursementId: string): Invoice[] {
  return useInvoices().invoices.filter((invoice) => invoice.reimbursementId === reimbursementId);
}
