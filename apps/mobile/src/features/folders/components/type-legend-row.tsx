import { formatMoney } from '@shipiao/domain';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { TypeTile } from '@/features/invoices/components/type-tile';
import { invoiceTranslations } from '@/features/invoices/translations';
import { commonTranslations, useTranslations } from '@/i18n';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, createStyles, useLayout } from '@/theme';

import type { TypeShare } from '../model/folder-summary';
import type { ReactNode } from 'react';

interface TypeLegendRowProps {
  share: TypeShare;
  isSelected: boolean;
  onPress: () => void;
}

export function TypeLegendRow({ share, isSelected, onPress }: TypeLegendRowProps): ReactNode {
  const styles = useStyles();
  const t = useTranslations(invoiceTranslations);
  const tCommon = useTranslations(commonTranslations);
  const { isNarrow, isLargeText } = useLayout();
  const { type, invoiceCount, totalAmount } = share;
  const name = t(`types.${type}`);
  const amount = formatMoney(totalAmount);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${name}, ${tCommon('invoiceCount', { count: invoiceCount })}, ${amount}`}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <TypeTile type={type} size={28} />
      <View style={styles.label}>
        <Text variant="calloutMedium" numberOfLines={1} style={styles.name}>
          {isNarrow || isLargeText ? t(`shortTypes.${type}`) : name}
        </Text>
        <Text variant="callout" color="textTertiary" isTabular>
          {invoiceCount}
        </Text>
      </View>
      <Text variant="calloutMedium" isTabular>
        {amount}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  selected: {
    backgroundColor: tones.accent.background,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flexShrink: 1 },
}));
