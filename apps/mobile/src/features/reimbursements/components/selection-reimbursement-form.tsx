import {
  computeTotals,
  formatMoney,
  getReimbursementExclusionReason,
  partitionInvoices,
  type Reimbursement,
} from '@shipiao/domain';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { ScrollContent } from '@/components/scroll-content';
import { StackHeader } from '@/components/stack-header';
import { showErrorToast } from '@/components/toast';
import { TotalCard } from '@/components/total-card';
import { ExclusionSheet } from '@/features/export/components/exclusion-sheet';
import { filterByInvoiceSet, type InvoiceSet } from '@/features/export/invoice-set-store';
import { exportTranslations } from '@/features/export/translations';
import { useBulkActionBlocker } from '@/features/invoices/hooks/use-bulk-action-blocker';
import { getIds } from '@/features/invoices/model/collections';
import { useInvoices } from '@/features/sync/hooks/use-invoices';
import { commonTranslations, useTranslations } from '@/i18n';

import { DetailsFields } from './details-fields';
import { ExistingReimbursements } from './existing-reimbursements';
import { useNewReimbursement } from '../hooks/use-new-reimbursement';
import { reimbursementTranslations } from '../translations';

/** Puts invoices that were selected on another screen into a new or an existing reimbursement. */
export function SelectionReimbursementForm({ invoiceSet }: { invoiceSet: InvoiceSet }): ReactNode {
  const t = useTranslations(reimbursementTranslations);
  const tCommon = useTranslations(commonTranslations);
  const tExport = useTranslations(exportTranslations);
  const { invoices } = useInvoices();
  const { form, createFromForm, addToExisting } = useNewReimbursement(invoiceSet.name);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const { included, excluded } = partitionInvoices(
    filterByInvoiceSet(invoices, invoiceSet),
    (invoice) => getReimbursementExclusionReason(invoice, null),
  );
  const { count, totalAmount } = computeTotals(included);
  const blocker = useBulkActionBlocker(count);
  const addition = useMutation({
    mutationFn: (reimbursement: Reimbursement) => addToExisting(reimbursement, getIds(included)),
    onError: showErrorToast,
  });
  const isDisabled = count === 0 || blocker !== undefined || addition.isPending;

  return (
    <>
      <StackHeader title={t('new')} isModal />
      <ScrollContent>
        <TotalCard
          label={t('selection.total')}
          amount={formatMoney(totalAmount)}
          footnote={tCommon('invoiceCount', { count })}
        />
        {excluded.length > 0 && (
          <Banner
            tone="warning"
            icon="alert-circle"
            message={t('selection.excluded', { count: excluded.length })}
            action={{ label: tExport('showReasons'), onPress: () => setIsSheetVisible(true) }}
          />
        )}
        <DetailsFields form={form} />
        <ExistingReimbursements disabled={isDisabled} onPress={addition.mutate} />
      </ScrollContent>
      <Footer note={blocker}>
        <Button
          label={t('form.create')}
          size="large"
          disabled={isDisabled}
          onPress={form.handleSubmit(() => createFromForm(getIds(included)).catch(showErrorToast))}
          style={styles.button}
        />
      </Footer>
      <ExclusionSheet
        isVisible={isSheetVisible}
        exclusions={excluded}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
