import { formatMoney } from '@shipiao/domain';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import { useTranslations } from '@/i18n';
import { SPACING, useLayout, useTheme } from '@/theme';

import { TypeBar } from './type-bar';
import { openFolder } from '../folder-routes';
import { useContentsLabel } from '../hooks/use-contents-label';
import { getTypeShares, type FolderSummary } from '../model/folder-summary';
import { folderTranslations } from '../translations';

import type { ReactNode } from 'react';

interface FolderCardProps {
  summary: FolderSummary;
  onLongPress: (summary: FolderSummary) => void;
}

export function FolderCard({ summary, onLongPress }: FolderCardProps): ReactNode {
  const t = useTranslations(folderTranslations);
  const { colors } = useTheme();
  const { isLargeText, isNarrow } = useLayout();
  const isStacked = isLargeText || isNarrow;
  const contentsLabel = useContentsLabel(summary);
  const { folder, invoices, totals } = summary;
  const amount = formatMoney(totals.totalAmount);
  const label = `${folder.name}, ${contentsLabel}, ${amount}`;

  return (
    <Card
      aria-label={folder.isPinned ? `${label}, ${t('pinned')}` : label}
      onPress={() => openFolder(folder.id)}
      onLongPress={() => onLongPress(summary)}
    >
      <View style={styles.row}>
        <IconTile icon="folder" size={48} />
        <View style={styles.lines}>
          <View style={!isStacked && styles.titleLine}>
            <Text variant="bodyStrong" numberOfLines={2} style={styles.text}>
              {folder.name}
            </Text>
            <Text variant="amount">{amount}</Text>
          </View>
          <View style={styles.detailLine}>
            <Text variant="caption" color="textSecondary" style={styles.text}>
              {contentsLabel}
            </Text>
            {folder.isPinned && <Icon name="pin" size={16} color={colors.accent} />}
            {folder.isPinned && !isStacked && (
              <Text variant="captionMedium" color="accent">
                {t('pinned')}
              </Text>
            )}
          </View>
        </View>
      </View>
      <TypeBar shares={getTypeShares(invoices)} height={6} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.xs },
  titleLine: { flexDirection: 'row', gap: SPACING.md },
  detailLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexGrow: 1, flexShrink: 1 },
});
