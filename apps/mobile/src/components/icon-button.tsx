import { MIN_TOUCH_SIZE, RADIUS, createStyles, useTheme, type ColorRole } from '@/theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

import type { ReactNode } from 'react';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  variant?: 'plain' | 'filled';
  color?: ColorRole;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'accent',
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'filled' && styles.filled]}
    >
      <Icon name={icon} size={24} color={colors[variant === 'filled' ? 'onAccent' : color]} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  filled: { backgroundColor: colors.accent },
}));
