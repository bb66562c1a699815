import { MAX_BULK_INVOICE_COUNT, type ExportRequest } from '@shipiao/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { Sheet } from '@/components/sheet';
import { showErrorToast, showToast } from '@/components/toast';
import { useErrorMessages, useTranslations } from '@/i18n';
import { useOfflineReason } from '@/services/use-offline-reason';

import { EmailForm } from './email-form';
import { useExportDelivery } from '../hooks/use-export-delivery';
import { exportTranslations } from '../translations';

interface ExportFooterProps {
  request: ExportRequest;
  includedCount: number;
  excludedCount: number;
}

export function ExportFooter({
  request,
  includedCount,
  excludedCount,
}: ExportFooterProps): ReactNode {
  const t = useTranslations(exportTranslations);
  const { getErrorCodeMessage } = useErrorMessages();
  const offlineReason = useOfflineReason();
  const [isEmailSheetVisible, setIsEmailSheetVisible] = useState(false);
  const { canSendEmail, progressMessage, shareExport, emailExport } = useExportDelivery(
    request,
    includedCount,
  );

  function getDisabledReason(): string | undefined {
    if (offlineReason) return offlineReason;
    // The passenger table also shows the tax that its excluded rows would give.
    const hasUsefulExclusions = request.content === 'passenger_deduction' && excludedCount > 0;
    if (includedCount === 0 && !hasUsefulExclusions) return t('nothingIncluded');
    const isOverLimit = includedCount + excludedCount > MAX_BULK_INVOICE_COUNT;
    return isOverLimit ? getErrorCodeMessage('too_many_invoices') : undefined;
  }

  async function sendEmail(address: string): Promise<void> {
    await emailExport(address);
    setIsEmailSheetVisible(false);
    showToast({ message: t('email.sent', { address }), tone: 'success' });
  }

  const note = progressMessage ?? getDisabledReason();
  return (
    <>
      <Footer note={note}>
        {canSendEmail && (
          <Button
            label={t('email.open')}
            icon="mail-outline"
            variant="outlined"
            size="large"
            disabled={note !== undefined}
            onPress={() => setIsEmailSheetVisible(true)}
            style={styles.button}
          />
        )}
        <Button
          label={t('title')}
          icon="share-outline"
          size="large"
          disabled={note !== undefined}
          onPress={() => shareExport().catch(showErrorToast)}
          style={styles.button}
        />
      </Footer>
      <Sheet
        isVisible={isEmailSheetVisible}
        title={t('email.title')}
        onClose={() => setIsEmailSheetVisible(false)}
      >
        <EmailForm progressMessage={progressMessage} onSend={sendEmail} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
