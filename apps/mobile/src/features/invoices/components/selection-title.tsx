import { computeTotals, formatMoney, type Invoice } from '@shipiao/domain';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/text';
import { useTranslations } from '@/i18n';
import { useLayout } from '@/theme';

import { invoiceListTranslations } from '../list-translations';

import type { ReactNode } from 'react';

// The title shares a navigation bar of fixed height with two buttons.
const MAX_FONT_SCALE = 1.1;

export function SelectionTitle({ invoices }: { invoices: readonly Invoice[] }): ReactNode {
  const t = useTranslations(invoiceListTranslations);
  const { isNarrow, isLargeText } = useLayout();
  const count = t('selection.count', { count: invoices.length });
  const amount = formatMoney(computeTotals(invoices).totalAmount);

  return (
    <Text
      role="heading"
      aria-live="polite"
      variant="calloutMedium"
      align="center"
      isTabular
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.title}
    >
      {[count, amount].join(isNarrow || isLargeText ? '\n' : ' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1, fontWeight: '600' } });
