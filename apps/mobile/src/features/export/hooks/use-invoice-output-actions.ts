import { router } from 'expo-router';

import { getIds } from '@/features/invoices/model/collections';

import { storeInvoiceSet } from '../invoice-set-store';

import type { Invoice } from '@shipiao/domain';

/** `name` is the name of the folder that `invoices` came from, if any. */
type OutputAction = (invoices: readonly Invoice[], name?: string) => void;

interface InvoiceOutputActions {
  claimInvoices: OutputAction;
  printInvoices: OutputAction;
  exportInvoices: OutputAction;
}

function createRouteParams(invoices: readonly Invoice[], name?: string): { invoiceSetId: string } {
  return { invoiceSetId: storeInvoiceSet({ invoiceIds: getIds(invoices), name }) };
}

/** The order of a reimbursement's detail sheet, so that a printout can be filed behind it. */
function compareForPrinting(first: Invoice, second: Invoice): number {
  return (
    (first.issueDate ?? '').localeCompare(second.issueDate ?? '') ||
    (first.invoiceNumber ?? '').localeCompare(second.invoiceNumber ?? '')
  );
}

export function useInvoiceOutputActions(): InvoiceOutputActions {
  return {
    claimInvoices(invoices, name) {
      router.navigate({
        pathname: '/new-reimbursement',
        params: createRouteParams(invoices, name),
      });
    },
    printInvoices(invoices) {
      const sortedInvoices = [...invoices].sort(compareForPrinting);
      router.navigate({ pathname: '/print', params: createRouteParams(sortedInvoices) });
    },
    exportInvoices(invoices, name) {
      router.navigate({ pathname: '/export', params: createRouteParams(invoices, name) });
    },
  };
}
