import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './icon';
import { SpinningView } from './spinning-view';
import { Text } from './text';

import type { ReactNode } from 'react';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  size?: 'small' | 'large';
  isSpinning?: boolean;
}

export function Badge({ label, tone, icon, size = 'small', isSpinning }: BadgeProps): ReactNode {
  const { foreground, background } = useTheme().tones[tone];
  const isLarge = size === 'large';
  const iconElement = icon && <Icon name={icon} size={isLarge ? 16 : 12} color={foreground} />;

  return (
    <View style={[styles.badge, styles[size], { backgroundColor: background }]}>
      {isSpinning ? <SpinningView>{iconElement}</SpinningView> : iconElement}
      <Text variant={isLarge ? 'calloutMedium' : 'captionMedium'} color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    maxWidth: '100%',
    borderRadius: RADIUS.pill,
  },
  small: { minHeight: 24, paddingHorizontal: SPACING.sm },
  large: { minHeight: 32, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
