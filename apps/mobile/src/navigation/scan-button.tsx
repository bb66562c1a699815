import { router } from 'expo-router';
import { Pressable } from 'react-native';

import { Icon } from '@/components/icon';
import { commonTranslations, useTranslations } from '@/i18n';
import { RADIUS, SHADOWS, createStyles, useTheme } from '@/theme';

import type { ReactNode } from 'react';

export function ScanButton({ size }: { size: number }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const t = useTranslations(commonTranslations);

  return (
    <Pressable
      role="button"
      aria-label={t('scanInvoice')}
      onPress={() => router.navigate('/capture')}
      style={({ pressed }) => [
        styles.button,
        { width: size, height: size },
        pressed && styles.pressed,
      ]}
    >
      <Icon name="scan" size={size / 2} color={colors.onAccent} />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
    boxShadow: SHADOWS.floating,
  },
  pressed: { backgroundColor: colors.accentPressed },
}));
