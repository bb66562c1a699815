import { useNavigation } from 'expo-router';
import { useLayoutEffect } from 'react';

export const HIDDEN_TAB_BAR_STYLE = { display: 'none' } as const;

/** Hides the bottom tab bar for the calling screen, which must be a direct child of the tabs. */
export function useHideTabBar(isHidden: boolean): void {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isHidden ? HIDDEN_TAB_BAR_STYLE : undefined });
  }, [navigation, isHidden]);
}
