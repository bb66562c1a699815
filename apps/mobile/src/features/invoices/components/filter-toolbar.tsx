import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { SearchField } from '@/components/search-field';
import { useTranslations } from '@/i18n';
import { SPACING } from '@/theme';

import { FilterSheet } from './filter-sheet';
import { useFilterLabels } from '../hooks/use-filter-labels';
import { useFilterOptions } from '../hooks/use-filter-options';
import { invoiceListTranslations } from '../list-translations';
import { EMPTY_FILTER, FILTER_GROUPS, type FilterGroup } from '../model/invoice-filter';

import type { InvoiceFilterState } from '../hooks/use-invoice-filter';

const MAX_CHIP_WIDTH = 280;

interface FilterToolbarProps {
  filterState: InvoiceFilterState;
  groups?: readonly FilterGroup[];
}

/** The search field over a chip for each filter group. */
export function FilterToolbar({
  filterState,
  groups = FILTER_GROUPS,
}: FilterToolbarProps): ReactNode {
  const t = useTranslations(invoiceListTranslations);
  const [openedGroup, setOpenedGroup] = useState<FilterGroup | null>(null);
  const { query, filter, setQuery, updateFilter } = filterState;
  const options = useFilterOptions();
  const valueLabels = useFilterLabels(filter, options);

  function renderChip(group: FilterGroup): ReactNode {
    const valueLabel = valueLabels[group];
    const openSheet = (): void => setOpenedGroup(group);
    if (valueLabel === null) {
      return <Chip label={t(`filters.${group}`)} trailingIcon="chevron-down" onPress={openSheet} />;
    }
    const clearGroup = (): void => updateFilter({ [group]: EMPTY_FILTER[group] });
    return <Chip label={valueLabel} tone="accent" onPress={openSheet} onClear={clearGroup} />;
  }

  return (
    <View>
      <View style={styles.search}>
        <SearchField value={query} onChangeText={setQuery} placeholder={t('searchPlaceholder')} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {groups.map((group) => (
          <View key={group} style={styles.chip}>
            {renderChip(group)}
          </View>
        ))}
      </ScrollView>
      <FilterSheet
        groups={groups}
        openedGroup={openedGroup}
        options={options}
        filterState={filterState}
        onClose={() => setOpenedGroup(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  chip: { maxWidth: MAX_CHIP_WIDTH },
});
