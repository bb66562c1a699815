import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '@/theme';

import { Text } from './text';

import type { ReactNode } from 'react';

interface TabHeaderProps {
  /** Without a title, the children fill the header. */
  title?: string;
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      {title ? (
        <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 68,
    paddingHorizontal: SPACING.lg,
  },
  title: { flex: 1 },
});
