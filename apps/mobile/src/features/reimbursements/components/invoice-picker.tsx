import {
  computeTotals,
  formatMoney,
  getReimbursementExclusionReason,
  type Invoice,
} from '@shipiao/domain';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { DataBoundary } from '@/components/data-boundary';
import { EmptyState } from '@/components/empty-state';
import { Footer } from '@/components/footer';
import { StackHeader } from '@/components/stack-header';
import { Text } from '@/components/text';
import { showErrorToast } from '@/components/toast';
import { exportTranslations } from '@/features/export/translations';
import { FilteredInvoiceList } from '@/features/invoices/components/filtered-invoice-list';
import { SelectAllButton } from '@/features/invoices/components/select-all-button';
import { useBulkActionBlocker } from '@/features/invoices/hooks/use-bulk-action-blocker';
import { useInvoiceFilter } from '@/features/invoices/hooks/use-invoice-filter';
import { getIds } from '@/features/invoices/model/collections';
import { useInvoices } from '@/features/sync/hooks/use-invoices';
import { commonTranslations, useTranslations } from '@/i18n';

import { reimbursementTranslations } from '../translations';

import type { InvoiceSelection } from '@/features/invoices/hooks/use-invoice-selection';
import type { ReactNode } from 'react';

interface InvoicePickerProps {
  /** Null while picking for a new reimbursement. */
  reimbursementId: string | null;
  selection: InvoiceSelection;
  submitLabel: string;
  onSubmit: (invoiceIds: string[]) => Promise<void>;
  /** Replaces the header's Close button with Back. */
  onBack?: () => void;
}

export function InvoicePicker({
  reimbursementId,
  selection,
  submitLabel,
  onSubmit,
  onBack,
}: InvoicePickerProps): ReactNode {
  const t = useTranslations(reimbursementTranslations);
  const tCommon = useTranslations(commonTranslations);
  const tExport = useTranslations(exportTranslations);
  const { invoices, ...loadState } = useInvoices();
  const filterState = useInvoiceFilter(invoices);

  function isClaimable(invoice: Invoice): boolean {
    return getReimbursementExclusionReason(invoice, reimbursementId) === null;
  }

  function getDisabledReason(invoice: Invoice): string | null {
    const reason = getReimbursementExclusionReason(invoice, reimbursementId);
    return reason && tExport(`reasons.${reason}`);
  }

  // A sync can make an invoice unclaimable after it was selected.
  const selectedInvoices = invoices
    .filter(({ id }) => selection.selectedIds.has(id))
    .filter(isClaimable);
  const { count, totalAmount } = computeTotals(selectedInvoices);
  const blocker = useBulkActionBlocker(count);

  return (
    <>
      <StackHeader
        title={t('invoices')}
        isModal={!onBack}
        onBack={onBack}
        right={
          <SelectAllButton
            selection={selection}
            invoices={filterState.matches.filter(isClaimable)}
          />
        }
      />
      <DataBoundary
        loadState={loadState}
        hasData={invoices.length > 0}
        emptyState={
          <EmptyState
            icon="receipt-outline"
            title={t('picker.noInvoices')}
            message={t('picker.noInvoicesMessage')}
          />
        }
      >
        <FilteredInvoiceList
          filterState={filterState}
          selection={selection}
          getDisabledReason={getDisabledReason}
        />
      </DataBoundary>
      <Footer note={blocker}>
        <View accessible aria-live="polite" style={styles.total}>
          <Text variant="caption" color="textSecondary">
            {tCommon('invoiceCount', { count })}
          </Text>
          <Text variant="title" isTabular>
            {formatMoney(totalAmount)}
          </Text>
        </View>
        <Button
          label={submitLabel}
          size="large"
          disabled={blocker !== undefined || (count === 0 && reimbursementId === null)}
          onPress={() => onSubmit(getIds(selectedInvoices)).catch(showErrorToast)}
          style={styles.button}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  total: { minWidth: '40%', justifyContent: 'center' },
  button: { flex: 1 },
});
