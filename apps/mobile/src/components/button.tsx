import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  RADIUS,
  SPACING,
  createStyles,
  useTheme,
  type ColorRole,
} from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { usePendingAction } from './use-pending-action';

import type { ReactNode } from 'react';

const LABEL_COLORS = {
  filled: 'onAccent',
  tinted: 'accent',
  outlined: 'accent',
  text: 'accent',
  destructive: 'onAccent',
} as const satisfies Record<string, ColorRole>;

const SIZES = {
  small: { minHeight: 32, paddingHorizontal: SPACING.md, borderRadius: RADIUS.sm },
  medium: { minHeight: 44, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.md },
  large: { minHeight: 52, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.lg },
};

interface ButtonProps {
  label: string;
  /** If it returns a promise, the button is busy until the promise settles. */
  onPress: () => unknown;
  variant?: keyof typeof LABEL_COLORS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  disabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'medium',
  icon,
  disabled = false,
  isBusy = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const labelColor = useTheme().colors[LABEL_COLORS[variant]];
  const { isPending, runAction } = usePendingAction(onPress);
  const hasSpinner = isBusy || isPending;
  const isSmall = size === 'small';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={hasSpinner}
      disabled={disabled || hasSpinner}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - SIZES[size].minHeight) / 2)}
      onPress={runAction}
      style={({ pressed }) => [
        styles.button,
        SIZES[size],
        styles[variant],
        pressed && (variant === 'filled' ? styles.filledPressed : styles.pressed),
        disabled && !hasSpinner && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, hasSpinner && styles.hidden]}>
        {icon && <Icon name={icon} size={isSmall ? 16 : 20} color={labelColor} />}
        <Text
          variant={isSmall ? 'calloutMedium' : 'bodyStrong'}
          color={LABEL_COLORS[variant]}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {hasSpinner && (
        <ActivityIndicator aria-hidden color={labelColor} style={StyleSheet.absoluteFill} />
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  button: { justifyContent: 'center', paddingVertical: SPACING.xs },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1, fontWeight: '600' },
  filled: { backgroundColor: colors.accent },
  tinted: { backgroundColor: tones.accent.background },
  outlined: { borderWidth: 1, borderColor: colors.accent },
  text: { paddingHorizontal: SPACING.md },
  destructive: { backgroundColor: colors.danger },
  filledPressed: { backgroundColor: colors.accentPressed },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
  hidden: { opacity: 0 },
}));
