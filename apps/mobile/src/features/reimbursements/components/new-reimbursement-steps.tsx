import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { ScrollContent } from '@/components/scroll-content';
import { StackHeader } from '@/components/stack-header';
import { useInvoiceSelection } from '@/features/invoices/hooks/use-invoice-selection';
import { useTranslations } from '@/i18n';

import { DetailsFields } from './details-fields';
import { InvoicePicker } from './invoice-picker';
import { useNewReimbursement } from '../hooks/use-new-reimbursement';
import { reimbursementTranslations } from '../translations';

/** Asks for the details, then for the invoices. */
export function NewReimbursementSteps(): ReactNode {
  const t = useTranslations(reimbursementTranslations);
  const { form, createFromForm } = useNewReimbursement();
  const selection = useInvoiceSelection({ isAlwaysActive: true });
  const [step, setStep] = useState<'details' | 'invoices'>('details');

  if (step === 'invoices') {
    return (
      <InvoicePicker
        reimbursementId={null}
        selection={selection}
        submitLabel={t('form.create')}
        onSubmit={createFromForm}
        onBack={() => setStep('details')}
      />
    );
  }
  return (
    <>
      <StackHeader title={t('new')} isModal />
      <ScrollContent>
        <DetailsFields form={form} />
      </ScrollContent>
      <Footer>
        <Button
          label={t('form.next')}
          size="large"
          onPress={form.handleSubmit(() => setStep('invoices'))}
          style={styles.button}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
