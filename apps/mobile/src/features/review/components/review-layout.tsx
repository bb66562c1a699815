import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { CONTENT_COLUMN, createStyles, RADIUS, SPACING, useLayout } from '@/theme';

import type { ReactElement, ReactNode } from 'react';

// 220 on an 844-high phone. Smaller phones keep room for the form, and tablets show more.
const PREVIEW_HEIGHT_FRACTION = 220 / 844;
const KEYBOARD_PREVIEW_HEIGHT_FRACTION = 120 / 844;

interface ReviewLayoutProps {
  preview: ReactNode;
  /** Pinned above the scrolling body. */
  banner?: ReactNode;
  children: ReactNode;
}

export function ReviewLayout({ preview, banner, children }: ReviewLayoutProps): ReactElement {
  const styles = useStyles();
  const { isWide } = useLayout();
  const windowHeight = useWindowDimensions().height;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const heightFraction = isKeyboardVisible
    ? KEYBOARD_PREVIEW_HEIGHT_FRACTION
    : PREVIEW_HEIGHT_FRACTION;

  return (
    <View style={[styles.fill, isWide && styles.columns]}>
      <View style={isWide ? styles.previewColumn : styles.pinned}>
        <View
          style={[
            styles.preview,
            isWide ? styles.fill : { height: Math.round(windowHeight * heightFraction) },
          ]}
        >
          {preview}
        </View>
      </View>
      <View style={styles.fill}>
        {banner ? <View style={styles.pinned}>{banner}</View> : null}
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  pinned: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  previewColumn: {
    width: '55%',
    padding: SPACING.lg,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
  },
  preview: {
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceMuted,
  },
}));
