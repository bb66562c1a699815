import { View } from 'react-native';

import { Card } from '@/components/card';
import { Sheet } from '@/components/sheet';
import { useTranslations } from '@/i18n';
import { createStyles, SPACING } from '@/theme';

import { InvoiceStepSummary } from './invoice-step-summary';
import { UploadStepSummary } from './upload-step-summary';
import { reviewTranslations } from '../../translations';

import type { ReviewBatch } from '../../hooks/use-review-batch';
import type { ReactNode } from 'react';

interface BatchSheetProps {
  isVisible: boolean;
  batch: ReviewBatch;
  onSelect: (key: string) => void;
  onClose: () => void;
}

export function BatchSheet({ batch, onSelect, ...sheetProps }: BatchSheetProps): ReactNode {
  const styles = useStyles();
  const t = useTranslations(reviewTranslations);
  return (
    <Sheet {...sheetProps} title={t('batch.title')}>
      <View role="radiogroup" style={styles.list}>
        {batch.steps.map((step) => (
          <Card
            key={step.key}
            isCompact
            role="radio"
            aria-checked={step === batch.currentStep}
            style={[styles.row, step === batch.currentStep && styles.current]}
            onPress={() => onSelect(step.key)}
          >
            {step.invoice ? (
              <InvoiceStepSummary invoice={step.invoice} />
            ) : (
              <UploadStepSummary item={step.item} />
            )}
          </Card>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  current: { borderColor: colors.accent, backgroundColor: tones.accent.background },
}));
