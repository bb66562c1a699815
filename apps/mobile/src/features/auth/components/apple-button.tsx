import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslations } from '@/i18n';
import { PRESSED_OPACITY, RADIUS, SPACING, useTheme } from '@/theme';

import { authTranslations } from '../translations';

import type { ReactNode } from 'react';

interface AppleButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

/** Apple's guidelines allow only black or white, so this button has no theme colors. */
export function AppleButton({ isBusy, onPress }: AppleButtonProps): ReactNode {
  const label = useTranslations(authTranslations)('signInWithApple');
  const [backgroundColor, color] = useTheme().isDark ? ['white', 'black'] : ['black', 'white'];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
    >
      {isBusy ? (
        <ActivityIndicator color={color} />
      ) : (
        <>
          <Icon name="logo-apple" size={22} color={color} />
          <Text variant="section" style={[styles.label, { color }]}>
            {label}
          </Text>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.lg,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
