import { StyleSheet, View, type ViewProps } from 'react-native';

import { CONTENT_COLUMN } from '@/theme';

import type { ReactNode } from 'react';

/** Fills the screen's height and limits its width on tablets. */
export function Content({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.content, style]} />;
}

const styles = StyleSheet.create({ content: { ...CONTENT_COLUMN, flex: 1 } });
