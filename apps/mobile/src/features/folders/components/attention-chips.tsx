import { StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import { MARK_APPEARANCE } from '@/features/invoices/appearance';
import { useTranslations } from '@/i18n';
import { SPACING } from '@/theme';

import { folderTranslations } from '../translations';

import type { FolderFilterState } from '../hooks/use-folder-filter';
import type { AttentionReason } from '../model/attention';
import type { IconName } from '@/components/icon';
import type { ReactNode } from 'react';

const ICONS: Record<AttentionReason, IconName> = {
  toReview: MARK_APPEARANCE.draft.icon,
  duplicate: MARK_APPEARANCE.duplicate.icon,
  failedCheck: 'alert-circle-outline',
  risk: 'warning-outline',
};

export function AttentionChips({ filterState }: { filterState: FolderFilterState }): ReactNode {
  const t = useTranslations(folderTranslations);
  const { attentionGroups, attentionReason, setAttentionReason } = filterState;
  if (attentionGroups.length === 0) return null;

  return (
    <ChipGroup style={styles.chips}>
      {attentionGroups.map(({ reason, invoices }) => {
        const isSelected = reason === attentionReason;
        return (
          <Chip
            key={reason}
            tone="warning"
            icon={isSelected ? 'checkmark' : ICONS[reason]}
            label={t(`attention.${reason}`, { count: invoices.length })}
            isSelected={isSelected}
            onPress={() => setAttentionReason(isSelected ? null : reason)}
          />
        );
      })}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({ chips: { marginVertical: -SPACING.xs } });
