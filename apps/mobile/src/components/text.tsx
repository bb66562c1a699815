import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { TYPOGRAPHY, useTheme, type ColorRole, type TextVariant } from '@/theme';

import type { ReactNode } from 'react';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width. On by default for the `amount` and `figure` variants. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const hasTabularDigits = isTabular ?? (variant === 'amount' || variant === 'figure');

  return (
    <NativeText
      {...textProps}
      style={[
        styles[variant],
        hasTabularDigits && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, tabular: { fontVariant: ['tabular-nums'] } });
