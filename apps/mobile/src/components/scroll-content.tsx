import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { CONTENT_COLUMN, LIST_CONTENT, SPACING } from '@/theme';

import type { ComponentProps, ReactNode } from 'react';

// Keeps the message below the focused field clear of the keyboard.
const KEYBOARD_CLEARANCE = 48;

export function ScrollContent({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, ...LIST_CONTENT, flexGrow: 1, gap: SPACING.lg },
});
