import { Screen } from '@/components/screen';
import { useInvoiceSet } from '@/features/export/invoice-set-store';

import { NewReimbursementSteps } from '../components/new-reimbursement-steps';
import { SelectionReimbursementForm } from '../components/selection-reimbursement-form';

import type { ReactNode } from 'react';

export function NewReimbursementScreen({ invoiceSetId }: { invoiceSetId?: string }): ReactNode {
  const invoiceSet = useInvoiceSet(invoiceSetId);
  return (
    <Screen>
      {invoiceSet ? (
        <SelectionReimbursementForm invoiceSet={invoiceSet} />
      ) : (
        <NewReimbursementSteps />
      )}
    </Screen>
  );
}
