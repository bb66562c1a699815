import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorRole } from '@/theme';

import { Text } from './text';

import type { ReactNode } from 'react';

interface RowLabelProps {
  label: string;
  description?: string;
  color?: ColorRole;
}

/** The text column of a list row. It takes the width that the row's other parts leave. */
export function RowLabel({ label, description, color }: RowLabelProps): ReactNode {
  return (
    <View style={styles.column}>
      <Text variant="bodyMedium" color={color}>
        {label}
      </Text>
      {description ? (
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, gap: SPACING.xxs } });
