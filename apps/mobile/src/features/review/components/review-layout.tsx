import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { CONTENT_COLUMN, createStyles, RADIUS, SPACING, useLayout } from '@/theme';

import type { ReactNode } from 'react';

// 220 on an 844-high phone. Smaller phones keep room for the form, and tablets show more.
const PREVIEW_HEIGHT_FRACTION = 220 / 844;
const KEYBOARD_PREVIEW_HEIGHT_FRACTION = 120 / 844;

interface ReviewLayoutProps {
  preview: ReactNode;
  /** Pinned below the preview. */
  banner?: ReactNode;
  children: ReactNode;
}

export function ReviewLayout({ preview, banner, children }: ReviewLayoutProps): ReactNode {
  const styles = useStyles();
  const { isWide } = useLayout();
  const windowHeight = useWindowDimensions().height;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const fraction = isKeyboardVisible ? KEYBOARD_PREVIEW_HEIGHT_FRACTION : PREVIEW_HEIGHT_FRACTION;
  const previewSize = isWide ? styles.fill : { height: Math.round(windowHeight * fraction) };

  return (
    <View style={[styles.fill, isWide && styles.columns]}>
      <View style={isWide ? styles.leftPane : styles.topPane}>
        <View style={[styles.preview, previewSize]}>{preview}</View>
        {banner}
      </View>
      <View style={[styles.fill, isWide ? styles.rightPane : styles.bottomPane]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  columns: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.divider },
  topPane: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  bottomPane: { borderTopWidth: 1, borderTopColor: colors.divider },
  leftPane: { width: '55%', gap: SPACING.md, padding: SPACING.lg },
  rightPane: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  preview: {
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceMuted,
  },
}));
