import { getFocusedRouteNameFromRoute } from 'expo-router/react-navigation';

import { commonTranslations, useTranslations } from '@/i18n';
import { useLayout } from '@/theme';

import { BottomTabBar } from './bottom-tab-bar';
import { Sidebar } from './sidebar';
import { TABS, type TabItem } from './tabs';
import { HIDDEN_TAB_BAR_STYLE } from './use-hide-tab-bar';

import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const t = useTranslations(commonTranslations);
  const { isWide } = useLayout();
  const activeRoute = state.routes[state.index];

  const items = TABS.flatMap(({ name, icon, activeIcon }): TabItem[] => {
    const route = state.routes.find((candidate) => candidate.name === name);
    if (!route) return [];
    const isActive = route === activeRoute;

    const onPress = (): void => {
      // On the active tab, the event pops its stack or scrolls its list to the top.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isActive) navigation.navigate(name);
    };
    return [{ label: t(`tabs.${name}`), icon: isActive ? activeIcon : icon, isActive, onPress }];
  });

  if (isWide) return <Sidebar items={items} />;

  // Pushed screens have footers, which the raised Scan button would overlap.
  const nestedRouteName = activeRoute && getFocusedRouteNameFromRoute(activeRoute);
  const isTabRoot = nestedRouteName === undefined || nestedRouteName === 'index';
  const tabBarStyle = activeRoute && descriptors[activeRoute.key]?.options.tabBarStyle;
  const isHidden = tabBarStyle === HIDDEN_TAB_BAR_STYLE;
  return isTabRoot && !isHidden ? <BottomTabBar items={items} /> : null;
}
