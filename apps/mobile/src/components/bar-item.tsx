import { StyleSheet } from 'react-native';

import { SPACING, useLayout, useTheme, type ColorRole } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

import type { ComponentProps, ReactNode } from 'react';

// Five labels share the screen's width, so they cannot follow the largest text sizes.
const MAX_LABEL_SCALE = 1.2;

interface BarItemProps extends ComponentProps<typeof Touchable> {
  label: string;
  icon: IconName;
  color: ColorRole;
}

/** An icon over a label: one slot of the tab bar or of an action bar. */
export function BarItem({ label, icon, color, ...touchableProps }: BarItemProps): ReactNode {
  const { colors } = useTheme();
  const { isMedium } = useLayout();

  return (
    <Touchable
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      {...touchableProps}
      style={[styles.item, isMedium && styles.mediumItem]}
    >
      <Icon name={icon} size={isMedium ? 28 : 24} color={colors[color]} />
      <Text
        variant="captionMedium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs, height: 56 },
  mediumItem: { height: 64 },
});
