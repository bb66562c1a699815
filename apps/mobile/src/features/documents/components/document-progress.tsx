import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { SPACING, useTheme } from '@/theme';

import type { ReactNode } from 'react';

export function DocumentProgress({ message }: { message: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={message} style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text variant="callout" color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
});
