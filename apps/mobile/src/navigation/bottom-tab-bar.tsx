import { StyleSheet, View } from 'react-native';

import { BarItem } from '@/components/bar-item';
import { BottomBar } from '@/components/bottom-bar';
import { useLayout } from '@/theme';

import { ScanButton } from './scan-button';

import type { TabItem } from './tabs';
import type { ReactNode } from 'react';

const SCAN_BUTTON_LIFT = 19;

function renderTab({ isActive, ...item }: TabItem): ReactNode {
  return (
    <BarItem
      key={item.label}
      {...item}
      role="tab"
      aria-selected={isActive}
      color={isActive ? 'accent' : 'textTertiary'}
    />
  );
}

export function BottomTabBar({ items }: { items: TabItem[] }): ReactNode {
  const { isMedium } = useLayout();
  const middleIndex = items.length / 2;

  return (
    <BottomBar>
      <View role="tablist" style={styles.tabs}>
        {items.slice(0, middleIndex).map(renderTab)}
        <View style={styles.scanSlot}>
          <ScanButton size={isMedium ? 60 : 56} />
        </View>
        {items.slice(middleIndex).map(renderTab)}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1, flexDirection: 'row' },
  scanSlot: {
    flex: 1,
    alignItems: 'center',
    marginTop: -SCAN_BUTTON_LIFT,
    pointerEvents: 'box-none',
  },
});
