import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

import type { ReactNode } from 'react';

export interface TotalFigureProps {
  label: string;
  amount: string;
  footnote?: string;
  icon?: IconName;
}

export function TotalFigure({ label, amount, footnote, icon }: TotalFigureProps): ReactNode {
  return (
    <View style={styles.figure}>
      <View style={styles.labelRow}>
        {icon && <Icon name={icon} size={16} />}
        <Text variant="captionMedium" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      </View>
      <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </Text>
      {footnote ? (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1, gap: SPACING.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
});
