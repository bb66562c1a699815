import { Button } from '@/components/button';
import { StackHeader } from '@/components/stack-header';
import { SelectAllButton } from '@/features/invoices/components/select-all-button';
import { SelectionTitle } from '@/features/invoices/components/selection-title';

import type { SelectionHeaderProps } from '@/features/invoices/components/invoices-header';
import type { ReactNode } from 'react';

interface SelectionStackHeaderProps extends SelectionHeaderProps {
  /** Shown until an invoice is selected. */
  title: string;
  exitLabel: string;
  onExit: () => void;
}

export function SelectionStackHeader({
  title,
  exitLabel,
  onExit,
  selection,
  visibleInvoices,
  selectedInvoices,
}: SelectionStackHeaderProps): ReactNode {
  return (
    <StackHeader
      title={title}
      titleView={selectedInvoices.length > 0 && <SelectionTitle invoices={selectedInvoices} />}
      left={<Button variant="text" label={exitLabel} onPress={onExit} />}
      right={<SelectAllButton selection={selection} invoices={visibleInvoices} />}
    />
  );
}
