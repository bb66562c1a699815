import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { MIN_TOUCH_SIZE } from '@/theme';

import type { ReactNode } from 'react';

export function LockIcon(): ReactNode {
  return (
    <View style={styles.slot}>
      <Icon name="lock-closed" size={16} />
    </View>
  );
}

const styles = StyleSheet.create({ slot: { width: MIN_TOUCH_SIZE, alignItems: 'center' } });
