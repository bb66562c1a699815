import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslations } from '@/i18n';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from '@/theme';

import { reviewTranslations } from '../../translations';

import type { ReviewBatch } from '../../hooks/use-review-batch';
import type { ReactNode } from 'react';

// An archive can hold hundreds of invoices, so the bars show one page of steps at a time.
const MAX_BAR_COUNT = 24;
const MAX_BAR_WIDTH = 28;
const MAX_ROW_WIDTH = 168;

interface BatchProgressProps {
  batch: ReviewBatch;
  onPress: () => void;
}

export function BatchProgress({
  batch: { steps, currentStep },
  onPress,
}: BatchProgressProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const t = useTranslations(reviewTranslations);

  const currentIndex = steps.findIndex((step) => step === currentStep);
  const startIndex = currentIndex - (currentIndex % MAX_BAR_COUNT);
  const visibleSteps = steps.slice(startIndex, startIndex + MAX_BAR_COUNT);
  const position = t('batch.position', { number: currentIndex + 1, total: steps.length });

  return (
    <Touchable aria-label={position} onPress={onPress} style={styles.button}>
      <View style={styles.title}>
        <Text variant="bodyStrong" isTabular maxFontSizeMultiplier={1.3}>
          {position}
        </Text>
        <Icon name="chevron-down" size={16} color={colors.textTertiary} />
      </View>
      <View
        style={[
          styles.bars,
          { width: Math.min(visibleSteps.length * MAX_BAR_WIDTH, MAX_ROW_WIDTH) },
        ]}
      >
        {visibleSteps.map((step) => (
          <View
            key={step.key}
            style={[
              styles.bar,
              step.invoice?.status === 'saved' && styles.saved,
              step === currentStep && styles.current,
            ]}
          />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  bars: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  bar: { flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.borderStrong },
  saved: { backgroundColor: colors.success },
  current: { height: 6, backgroundColor: colors.accent },
}));
