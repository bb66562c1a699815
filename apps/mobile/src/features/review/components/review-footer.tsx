import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { VerifyButton } from '@/features/verification/components/verify-button';
import { verificationTranslations } from '@/features/verification/translations';
import { commonTranslations, useTranslations } from '@/i18n';
import { goBack } from '@/navigation/go-back';
import { useOfflineReason } from '@/services/use-offline-reason';

import { reviewTranslations } from '../translations';

import type { ReviewBatch } from '../hooks/use-review-batch';
import type { Invoice } from '@shipiao/domain';
import type { ReactNode } from 'react';

interface ReviewFooterProps {
  batch: ReviewBatch | undefined;
  /** Omitted while the invoice is unsaved or has edits, which disables Verify. */
  verifiableInvoice?: Invoice;
  /** Shown while online. */
  note?: string;
  /** Replaces Save with Done. */
  isDone?: boolean;
  /** Omitted while there is nothing to save. */
  onSave?: () => Promise<void>;
  onSkip: () => void;
}

export function ReviewFooter({
  batch,
  verifiableInvoice,
  note,
  isDone,
  onSave,
  onSkip,
}: ReviewFooterProps): ReactNode {
  const t = useTranslations(reviewTranslations);
  const tCommon = useTranslations(commonTranslations);
  const tVerification = useTranslations(verificationTranslations);
  const offlineReason = useOfflineReason();
  const batchSaveLabel = t(batch?.hasNextStep ? 'batch.saveAndNext' : 'batch.saveAndFinish');

  return (
    <Footer note={offlineReason ?? note}>
      {verifiableInvoice && !batch ? (
        <VerifyButton invoice={verifiableInvoice} style={styles.secondary} />
      ) : (
        <Button
          variant="outlined"
          size="large"
          label={batch ? t('batch.skip') : tVerification('verify')}
          disabled={!batch}
          onPress={onSkip}
          style={styles.secondary}
        />
      )}
      {isDone ? (
        <Button
          key="done"
          size="large"
          label={tCommon('done')}
          onPress={goBack}
          style={styles.primary}
        />
      ) : (
        <Button
          size="large"
          label={batch ? batchSaveLabel : tCommon('save')}
          disabled={Boolean(offlineReason) || !onSave}
          onPress={() => onSave?.()}
          style={styles.primary}
        />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({ secondary: { flex: 1 }, primary: { flex: 2 } });
