import { StyleSheet, View } from 'react-native';

import { TYPE_APPEARANCE } from '@/features/invoices/appearance';
import { RADIUS, SPACING, useTheme } from '@/theme';

import type { TypeShare } from '../model/folder-summary';
import type { ReactNode } from 'react';

const MIN_SEGMENT_WIDTH = 6;

interface TypeBarProps {
  shares: TypeShare[];
  height: number;
}

/** A bar split by invoice type in proportion to amount. With no amounts it is an empty track. */
export function TypeBar({ shares, height }: TypeBarProps): ReactNode {
  const { colors, hues } = useTheme();
  const segments = shares.filter((share) => share.totalAmount > 0);

  return (
    <View
      aria-hidden
      style={[styles.bar, { height }, segments.length === 0 && { backgroundColor: colors.divider }]}
    >
      {segments.map(({ type, totalAmount }) => (
        <View
          key={type}
          style={{
            flexGrow: totalAmount,
            flexBasis: MIN_SEGMENT_WIDTH,
            backgroundColor: hues[TYPE_APPEARANCE[type].hue].foreground,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xxs, overflow: 'hidden', borderRadius: RADIUS.pill },
});
