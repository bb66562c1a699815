import { FONT_FAMILY } from './font-family';

import type { TextStyle } from 'react-native';

const TIGHT_TRACKING_MIN_FONT_SIZE = 28;

type FontWeight = '400' | '500' | '600' | '700';

interface FontStyle extends Pick<TextStyle, 'fontFamily' | 'letterSpacing'> {
  fontSize: number;
  lineHeight: number;
  fontWeight: FontWeight;
}

function createFontStyle(fontSize: number, lineHeight: number, fontWeight: FontWeight): FontStyle {
  const letterSpacing = fontSize >= TIGHT_TRACKING_MIN_FONT_SIZE ? -0.2 : 0;
  return { fontFamily: FONT_FAMILY, fontSize, lineHeight, fontWeight, letterSpacing };
}

export const TYPOGRAPHY = {
  display: createFontStyle(32, 40, '700'),
  figure: createFontStyle(28, 34, '700'),
  heading: createFontStyle(24, 30, '600'),
  title: createFontStyle(20, 25, '600'),
  section: createFontStyle(18, 24, '600'),
  body: createFontStyle(16, 25, '400'),
  bodyMedium: createFontStyle(16, 22, '500'),
  bodyStrong: createFontStyle(16, 22, '600'),
  amount: createFontStyle(16, 22, '700'),
  callout: createFontStyle(14, 22, '400'),
  calloutMedium: createFontStyle(14, 20, '500'),
  caption: createFontStyle(12, 17, '400'),
  captionMedium: createFontStyle(12, 17, '500'),
};

export type TextVariant = keyof typeof TYPOGRAPHY;
