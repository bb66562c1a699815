import { Tabs } from 'expo-router/js-tabs';

import { useLayout } from '@/theme';

import { TabBar } from './tab-bar';
import { TABS } from './tabs';

import type { ReactNode } from 'react';

export function TabNavigator(): ReactNode {
  const { isWide } = useLayout();

  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
