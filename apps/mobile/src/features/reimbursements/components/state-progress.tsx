import { REIMBURSEMENT_STATES, type ReimbursementState } from '@shipiao/domain';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslations } from '@/i18n';
import { SPACING, createStyles, useTheme } from '@/theme';

import { reimbursementTranslations } from '../translations';

import type { ReactNode } from 'react';

const STEP_COUNT = REIMBURSEMENT_STATES.length;

export function StateProgress({ state }: { state: ReimbursementState }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const t = useTranslations(reimbursementTranslations);
  const currentIndex = REIMBURSEMENT_STATES.indexOf(state);
  const label = t('progress', {
    state: t(`states.${state}`),
    stepNumber: currentIndex + 1,
    stepCount: STEP_COUNT,
  });

  /** Renders half of the line that leads to the step at `targetIndex`. */
  function renderLine(targetIndex: number): ReactNode {
    const isBetweenSteps = targetIndex > 0 && targetIndex < STEP_COUNT;
    const lineColor = targetIndex <= currentIndex ? styles.reached : styles.pending;
    return <View style={[styles.line, isBetweenSteps && lineColor]} />;
  }

  return (
    <View accessible role="img" aria-label={label} style={[styles.row, styles.steps]}>
      {REIMBURSEMENT_STATES.map((stepState, index) => (
        <View key={stepState} style={styles.step}>
          <View style={styles.row}>
            {renderLine(index)}
            {index <= currentIndex ? (
              <Icon name="checkmark-circle" color={colors.accent} />
            ) : (
              <Icon name="ellipse-outline" color={colors.controlBorder} />
            )}
            {renderLine(index + 1)}
          </View>
          <Text
            variant={index === currentIndex ? 'captionMedium' : 'caption'}
            color={index === currentIndex ? 'accent' : 'textSecondary'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t(`states.${stepState}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  // Extends into the card's padding, so that the four labels fit on a narrow phone.
  steps: { marginHorizontal: -SPACING.lg },
  step: { flex: 1, gap: SPACING.xs },
  line: { flex: 1, height: 2 },
  reached: { backgroundColor: colors.accent },
  pending: { backgroundColor: colors.borderStrong },
}));
