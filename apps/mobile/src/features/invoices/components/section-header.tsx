import { formatMoney, type Invoice } from '@shipiao/domain';
import { View } from 'react-native';

import { CheckCircle } from '@/components/check-circle';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useDateFormatter, useTranslations } from '@/i18n';
import { MIN_TOUCH_SIZE, SPACING, createStyles, useLayout } from '@/theme';

import { useExclusionNote } from '../hooks/use-exclusion-note';
import { areAllSelected, type InvoiceSelection } from '../hooks/use-invoice-selection';
import { invoiceListTranslations } from '../list-translations';
import { getIds } from '../model/collections';

import type { HeaderItem } from '../model/list-items';
import type { ReactNode } from 'react';

interface SectionHeaderProps {
  item: HeaderItem;
  selection?: InvoiceSelection;
  isSelectable: (invoice: Invoice) => boolean;
}

export function SectionHeader({ item, selection, isSelectable }: SectionHeaderProps): ReactNode {
  const styles = useStyles();
  const t = useTranslations(invoiceListTranslations);
  const dateFormatter = useDateFormatter();
  const { isNarrow, isLargeText } = useLayout();
  const formatMonth =
    isNarrow || isLargeText ? dateFormatter.formatShortMonth : dateFormatter.formatMonth;
  const isMonth = item.type === 'monthHeader';
  const exclusionNote = useExclusionNote(isMonth ? item.totals : undefined);

  const title = isMonth ? formatMonth(item.month) : t('toReview');
  const summary = isMonth
    ? `${item.totals.count} · ${formatMoney(item.totals.totalAmount)}`
    : t('toReviewSummary', { count: item.itemCount });
  const heading = (
    <Text role="heading" variant="section">
      {title}
    </Text>
  );
  const selectableIds = selection?.isActive ? getIds(item.invoices.filter(isSelectable)) : [];
  const isChecked = selection !== undefined && areAllSelected(selection.selectedIds, selectableIds);

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {selectableIds.length > 0 ? (
          <Touchable
            role="checkbox"
            aria-label={t('selection.selectSection', { section: title })}
            aria-checked={isChecked}
            onPress={() => selection?.toggle(selectableIds)}
            style={styles.title}
          >
            <CheckCircle isChecked={isChecked} />
            {heading}
          </Touchable>
        ) : (
          <View style={styles.title}>{heading}</View>
        )}
        <Text variant="callout" color="textSecondary" isTabular style={styles.summary}>
          {summary}
        </Text>
      </View>
      {exclusionNote ? (
        <Text variant="caption" color="textTertiary" align="right" style={styles.note}>
          {exclusionNote}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { paddingHorizontal: SPACING.lg, backgroundColor: colors.background },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  title: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  summary: { paddingVertical: SPACING.sm },
  note: { marginTop: -SPACING.sm, paddingBottom: SPACING.sm },
}));
