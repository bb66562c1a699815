import type { ViewStyle } from 'react-native';

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;
export const DURATION_MS = { fast: 150, normal: 250, slow: 400, highlight: 600 } as const;

export const SHADOWS = {
  card: '0 1px 3px rgba(0, 0, 0, 0.16)',
  toast: '0 2px 6px rgba(0, 0, 0, 0.24)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.4)',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
/** Border width of a focused, selected or highlighted control. */
export const EMPHASIS_BORDER_WIDTH = 1.5;

export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
} as const satisfies ViewStyle;

/** The bottom padding keeps the last row clear of the tab bar's center button. */
export const LIST_CONTENT = {
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.md,
  paddingBottom: 64,
} as const satisfies ViewStyle;
