import { formatMoney, getSumDifference, hasSumMismatch } from '@shipiao/domain';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslations } from '@/i18n';
import { SPACING, useTheme } from '@/theme';

import { useReviewContext } from '../../hooks/use-review-context';
import { reviewTranslations } from '../../translations';

import type { ReactNode } from 'react';

export function SumLine(): ReactNode {
  const t = useTranslations(reviewTranslations);
  const { colors } = useTheme();
  const { fields } = useReviewContext();
  const { amountExclTax, taxAmount, totalAmount } = fields;
  if (amountExclTax === null || taxAmount === null || totalAmount === null) return null;

  const isMismatch = hasSumMismatch(fields);
  const color = isMismatch ? 'danger' : 'success';
  return (
    <View aria-live="polite" style={styles.line}>
      <Icon
        name={isMismatch ? 'close-circle' : 'checkmark-circle'}
        size={16}
        color={colors[color]}
      />
      <Text variant="calloutMedium" color={color} isTabular style={styles.text}>
        {isMismatch
          ? t('offBy', { amount: formatMoney(getSumDifference(fields) ?? 0) })
          : `${formatMoney(amountExclTax)} + ${formatMoney(taxAmount)} = ${formatMoney(totalAmount)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.sm },
  text: { flex: 1 },
});
