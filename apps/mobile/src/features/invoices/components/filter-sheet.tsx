import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Button } from '@/components/button';
import { GroupHeading } from '@/components/group-heading';
import { Sheet } from '@/components/sheet';
import { useTranslations } from '@/i18n';
import { SPACING } from '@/theme';

import { FilterControl } from './filter-control';
import { invoiceListTranslations } from '../list-translations';
import { EMPTY_FILTER, type FilterGroup } from '../model/invoice-filter';

import type { FilterOptions } from '../hooks/use-filter-options';
import type { InvoiceFilterState } from '../hooks/use-invoice-filter';
import type { ScrollView } from 'react-native-gesture-handler';

interface FilterSheetProps {
  groups: readonly FilterGroup[];
  /** The group to scroll to. Null hides the sheet. */
  openedGroup: FilterGroup | null;
  options: FilterOptions;
  filterState: InvoiceFilterState;
  onClose: () => void;
}

export function FilterSheet({
  groups,
  openedGroup,
  options,
  filterState: { filter, matches, updateFilter },
  onClose,
}: FilterSheetProps): ReactNode {
  const t = useTranslations(invoiceListTranslations);
  const scrollRef = useRef<ScrollView>(null);

  function scrollToGroup({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <Sheet
      isVisible={openedGroup !== null}
      title={t('filters.title')}
      onClose={onClose}
      scrollRef={scrollRef}
      footer={
        <>
          <Button
            variant="outlined"
            size="large"
            label={t('filters.reset')}
            onPress={() => updateFilter(EMPTY_FILTER)}
          />
          <Button
            size="large"
            label={t('filters.show', { count: matches.length })}
            onPress={onClose}
            style={styles.showButton}
          />
        </>
      }
    >
      {groups.map((group) => (
        <View
          key={group}
          onLayout={group === openedGroup ? scrollToGroup : undefined}
          style={styles.group}
        >
          <GroupHeading title={t(`filters.${group}`)} />
          <FilterControl group={group} filter={filter} options={options} onChange={updateFilter} />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs, paddingTop: SPACING.xs },
  showButton: { flex: 1 },
});
