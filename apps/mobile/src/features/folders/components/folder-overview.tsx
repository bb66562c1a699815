import { formatMoney } from '@shipiao/domain';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { TotalCard } from '@/components/total-card';
import { useExclusionNote } from '@/features/invoices/hooks/use-exclusion-note';
import { toggleValue } from '@/features/invoices/model/collections';
import { commonTranslations, useDateFormatter, useTranslations } from '@/i18n';
import { SPACING, createStyles } from '@/theme';

import { AttentionChips } from './attention-chips';
import { TypeBar } from './type-bar';
import { TypeLegendRow } from './type-legend-row';
import {
  getDateSpan,
  getTypeShares,
  getUnclaimedAmount,
  type FolderContents,
} from '../model/folder-summary';
import { folderTranslations } from '../translations';

import type { FolderFilterState } from '../hooks/use-folder-filter';
import type { ReactNode } from 'react';

interface FolderOverviewProps {
  contents: FolderContents;
  filterState: FolderFilterState;
}

/** Describes the whole folder, whatever the filter. Its chips and legend rows set the filter. */
export function FolderOverview({ contents, filterState }: FolderOverviewProps): ReactNode {
  const styles = useStyles();
  const t = useTranslations(folderTranslations);
  const tCommon = useTranslations(commonTranslations);
  const { formatDateRange } = useDateFormatter();
  const { invoices, totals } = contents;
  const { filter, updateFilter } = filterState;
  const exclusionNote = useExclusionNote(totals);

  const shares = getTypeShares(invoices);
  // While a filter is set, the other legend rows collapse to bring the results into view.
  const isFiltered = filter.types.length > 0 || filterState.attentionReason !== null;
  const legendShares = shares.filter(({ type }) => !isFiltered || filter.types.includes(type));
  const unclaimedAmount = formatMoney(getUnclaimedAmount(invoices));
  const span = getDateSpan(invoices.map((invoice) => invoice.issueDate));
  const countLabel = tCommon('invoiceCount', { count: invoices.length });
  const description = span ? `${countLabel} · ${formatDateRange(span.from, span.to)}` : countLabel;

  return (
    <TotalCard
      label={t('detail.total')}
      amount={formatMoney(totals.totalAmount)}
      footnote={exclusionNote ? `${description}\n${exclusionNote}` : description}
    >
      <View
        accessible
        aria-label={`${t('detail.unclaimed')}, ${unclaimedAmount}`}
        style={styles.unclaimedRow}
      >
        <Text variant="callout" color="textSecondary">
          {t('detail.unclaimed')}
        </Text>
        <Text variant="bodyStrong" isTabular>
          {unclaimedAmount}
        </Text>
      </View>
      <AttentionChips filterState={filterState} />
      <TypeBar shares={shares} height={12} />
      <View style={styles.legend}>
        {legendShares.map((share) => (
          <TypeLegendRow
            key={share.type}
            share={share}
            isSelected={filter.types.includes(share.type)}
            onPress={() => updateFilter({ types: toggleValue(filter.types, share.type) })}
          />
        ))}
      </View>
    </TotalCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  unclaimedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  legend: { gap: SPACING.xxs, margin: -SPACING.sm, marginTop: -SPACING.xs },
}));
