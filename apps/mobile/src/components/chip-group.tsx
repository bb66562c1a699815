import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme';

import type { ReactNode } from 'react';

export function ChipGroup({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.group, style]} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
