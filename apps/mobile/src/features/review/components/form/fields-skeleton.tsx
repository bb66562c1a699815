import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/skeleton';
import { RADIUS, SPACING } from '@/theme';

import type { ReactNode } from 'react';

const FIELD_HEIGHTS = { totalAmount: 64, issueDate: 48, invoiceCode: 48, invoiceNumber: 48 };

export function FieldsSkeleton(): ReactNode {
  return (
    <View aria-hidden style={styles.fields}>
      {Object.entries(FIELD_HEIGHTS).map(([name, height]) => (
        <View key={name} style={styles.field}>
          <Skeleton width={88} height={12} />
          <Skeleton height={height} radius={RADIUS.md} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.lg }, field: { gap: SPACING.sm } });
