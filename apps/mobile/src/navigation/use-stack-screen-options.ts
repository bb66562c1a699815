import { TYPOGRAPHY, useTheme } from '@/theme';

import type { NativeStackNavigationOptions } from 'expo-router';

export function useStackScreenOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  const { fontFamily, fontSize, fontWeight } = TYPOGRAPHY.section;

  return {
    headerTitleAlign: 'center',
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerTintColor: colors.accent,
    headerStyle: { backgroundColor: colors.background },
    headerTitleStyle: { fontFamily, fontSize, fontWeight, color: colors.textPrimary },
    contentStyle: { backgroundColor: colors.background },
  };
}
