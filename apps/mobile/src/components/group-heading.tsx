import { StyleSheet } from 'react-native';

import { Text } from './text';

import type { ReactNode } from 'react';

export function GroupHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="caption" color="textSecondary" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { fontWeight: '600', textTransform: 'uppercase' } });
