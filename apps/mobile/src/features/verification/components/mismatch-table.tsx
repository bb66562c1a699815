import { formatMoney, type FieldMismatch } from '@shipiao/domain';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { reviewTranslations } from '@/features/review/translations';
import { useTranslations } from '@/i18n';
import { createStyles, SPACING } from '@/theme';

import { verificationTranslations } from '../translations';

import type { ReactNode } from 'react';

function formatValue(value: string | number): string {
  return typeof value === 'number' ? formatMoney(value) : value;
}

export function MismatchTable({ mismatches }: { mismatches: FieldMismatch[] }): ReactNode {
  const t = useTranslations(verificationTranslations);
  const tReview = useTranslations(reviewTranslations);
  const styles = useStyles();

  return (
    <View style={styles.table}>
      <View style={styles.columns}>
        <Text variant="captionMedium" color="textSecondary" style={styles.column}>
          {t('ourValue')}
        </Text>
        <Text variant="captionMedium" color="textSecondary" style={styles.column}>
          {t('officialValue')}
        </Text>
      </View>
      {mismatches.map(({ fieldName, invoiceValue, officialValue }) => (
        <View key={fieldName} accessible style={styles.row}>
          <Text variant="caption" color="textSecondary">
            {tReview(`fields.${fieldName}`)}
          </Text>
          <View style={styles.columns}>
            <Text variant="calloutMedium" color="warning" isTabular style={styles.column}>
              {formatValue(invoiceValue)}
            </Text>
            <Text variant="calloutMedium" isTabular selectable style={styles.column}>
              {formatValue(officialValue)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  table: { gap: SPACING.sm },
  row: { paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  columns: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
}));
