import { REIMBURSEMENT_STATES, type Reimbursement, type ReimbursementState } from '@shipiao/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ListHost } from '@/components/list-host';
import { SegmentedControl } from '@/components/segmented-control';
import { useListProps } from '@/components/use-list-props';
import { useTranslations } from '@/i18n';
import { SPACING } from '@/theme';

import { ReimbursementCard } from './reimbursement-card';
import { reimbursementTranslations } from '../translations';

function openReimbursement({ id }: Reimbursement): void {
  router.navigate(`/reimbursements/${id}`);
}

interface ReimbursementListProps {
  items: Reimbursement[];
  refresh: () => Promise<unknown>;
}

export function ReimbursementList({ items, refresh }: ReimbursementListProps): ReactNode {
  const t = useTranslations(reimbursementTranslations);
  const [stateFilter, setStateFilter] = useState<ReimbursementState | null>(null);
  const listRef = useRef<FlashListRef<Reimbursement>>(null);
  const listProps = useListProps(listRef, { refresh, scrollResetKey: String(stateFilter) });
  const visibleItems = items.filter(({ state }) => stateFilter === null || state === stateFilter);
  const options = [
    { value: null, label: t('allStates') },
    ...REIMBURSEMENT_STATES.map((state) => ({ value: state, label: t(`states.${state}`) })),
  ];

  return (
    <>
      <View style={styles.filter}>
        <SegmentedControl
          label={t('stateFilter')}
          options={options}
          value={stateFilter}
          onChange={setStateFilter}
        />
      </View>
      <ListHost>
        <FlashList
          {...listProps}
          ref={listRef}
          data={visibleItems}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <ReimbursementCard reimbursement={item} onPress={openReimbursement} />
            </View>
          )}
          ListEmptyComponent={
            <EmptyState icon="search-outline" title={t('empty.noMatch')}>
              <Button
                label={t('empty.showAll')}
                variant="outlined"
                onPress={() => setStateFilter(null)}
              />
            </EmptyState>
          }
        />
      </ListHost>
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
