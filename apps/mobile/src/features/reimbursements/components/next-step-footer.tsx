import { getNextManualState, type Reimbursement } from '@shipiao/domain';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { requestConfirmation } from '@/components/confirm-dialog';
import { Footer } from '@/components/footer';
import { showErrorToast } from '@/components/toast';
import { useErrorMessages, useTranslations } from '@/i18n';
import { useOfflineReason } from '@/services/use-offline-reason';

import { useReimbursementMutations } from '../hooks/use-reimbursement-mutations';
import { reimbursementTranslations } from '../translations';

import type { PdfOpener } from '../hooks/use-open-pdf';
import type { ReactNode } from 'react';

interface NextStepFooterProps {
  reimbursement: Reimbursement;
  pdfOpener: PdfOpener;
}

export function NextStepFooter({ reimbursement, pdfOpener }: NextStepFooterProps): ReactNode {
  const t = useTranslations(reimbursementTranslations);
  const { getErrorCodeMessage } = useErrorMessages();
  const offlineReason = useOfflineReason();
  const { updateReimbursement } = useReimbursementMutations();
  const { id, state, invoiceCount } = reimbursement;

  function getNote(): string | undefined {
    if (pdfOpener.isGenerating) return t('generating');
    if (offlineReason) return offlineReason;
    return invoiceCount === 0 ? getErrorCodeMessage('reimbursement_empty') : undefined;
  }

  function confirmPayment(): Promise<boolean> {
    return requestConfirmation({
      title: t('confirmPaid.title'),
      message: t('confirmPaid.message'),
      confirmLabel: t('nextSteps.submitted'),
    });
  }

  async function advanceState(): Promise<void> {
    const nextState = getNextManualState(state);
    if (nextState === null) return pdfOpener.openPdf();
    if (nextState === 'paid' && !(await confirmPayment())) return;
    await updateReimbursement(id, { state: nextState }).catch(showErrorToast);
  }

  if (state === 'paid') return null;
  const note = getNote();
  return (
    <Footer note={note}>
      <Button
        label={t(`nextSteps.${state}`)}
        size="large"
        disabled={note !== undefined}
        isBusy={pdfOpener.isGenerating}
        onPress={advanceState}
        style={styles.button}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
