import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { BottomBar } from './bottom-bar';

import type { ReactNode } from 'react';

interface FooterProps {
  note?: string;
  children: ReactNode;
}

export function Footer({ note, children }: FooterProps): ReactNode {
  return (
    <BottomBar note={note} rowStyle={[styles.row, Boolean(note) && styles.rowAboveNote]}>
      {children}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg },
  rowAboveNote: { paddingBottom: SPACING.xs },
});
