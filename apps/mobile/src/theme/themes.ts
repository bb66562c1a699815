export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

/** Hues identify categories. Unlike tones, they carry no meaning of their own. */
export type Hue = 'blue' | 'teal' | 'violet' | 'pink' | 'yellow' | 'green' | 'orange' | 'slate';

export type ColorRole =
  | Tone
  | 'background'
  | 'surface'
  | 'card'
  | 'surfaceMuted'
  | 'textPrimary'
  | 'textSecondary'
  | 'textTertiary'
  | 'border'
  | 'borderStrong'
  | 'divider'
  | 'controlBorder'
  | 'brand'
  | 'accentPressed'
  | 'onAccent'
  | 'overlay';

export interface ColorPair {
  foreground: string;
  background: string;
}

export interface Theme {
  isDark: boolean;
  colors: Record<ColorRole, string>;
  tones: Record<Tone, ColorPair>;
  hues: Record<Hue, ColorPair>;
}

function getToneColors(tones: Record<Tone, ColorPair>): Record<Tone, string> {
  return {
    accent: tones.accent.foreground,
    success: tones.success.foreground,
    warning: tones.warning.foreground,
    danger: tones.danger.foreground,
    info: tones.info.foreground,
    neutral: tones.neutral.foreground,
  };
}

const LIGHT_TONES: Record<Tone, ColorPair> = {
  accent: { foreground: '#1563C7', background: '#EBF5FE' },
  success: { foreground: '#15803D', background: '#F0FDF4' },
  warning: { foreground: '#B45309', background: '#FFFBEB' },
  danger: { foreground: '#B91C1C', background: '#FEF2F2' },
  info: { foreground: '#0F766E', background: '#F0FDFA' },
  neutral: { foreground: '#4A5D7A', background: '#E8ECF2' },
};

const DARK_TONES: Record<Tone, ColorPair> = {
  accent: { foreground: '#4BA3F4', background: '#1A2D47' },
  success: { foreground: '#4ADE80', background: '#1A3537' },
  warning: { foreground: '#FBBF24', background: '#33312A' },
  danger: { foreground: '#F87171', background: '#322635' },
  info: { foreground: '#2DD4BF', background: '#163440' },
  neutral: { foreground: '#9AA8BB', background: '#252E3F' },
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    ...getToneColors(LIGHT_TONES),
    background: '#F4F6F8',
    surface: '#FFFFFF',
    card: '#FFFFFF',
    surfaceMuted: '#E4E8ED',
    textPrimary: '#0C1220',
    textSecondary: '#334463',
    textTertiary: '#4A5D7A',
    border: '#C8D0D8',
    borderStrong: '#A3ADB8',
    divider: '#E4E8ED',
    controlBorder: '#7E8A99',
    // Contrast with white is 3.53:1, which is enough for icons and outlines but not for text.
    brand: '#208AEF',
    accentPressed: '#0F4FA3',
    onAccent: '#FFFFFF',
    overlay: 'rgba(15, 17, 21, 0.4)',
  },
  tones: LIGHT_TONES,
  hues: {
    blue: { foreground: '#1563C7', background: '#D6EBFD' },
    teal: { foreground: '#0F766E', background: '#CCFBF1' },
    violet: { foreground: '#6D28D9', background: '#EDE9FE' },
    pink: { foreground: '#BE185D', background: '#FCE7F3' },
    yellow: { foreground: '#A16207', background: '#FEF9C3' },
    green: { foreground: '#15803D', background: '#DCFCE7' },
    orange: { foreground: '#C2410C', background: '#FFEDD5' },
    slate: LIGHT_TONES.neutral,
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...getToneColors(DARK_TONES),
    background: '#070B14',
    surface: '#0C1220',
    card: '#121A2B',
    surfaceMuted: '#0C1220',
    textPrimary: '#F4F6F8',
    textSecondary: '#9AA8BB',
    textTertiary: '#9AA8BB',
    border: '#1A2438',
    borderStrong: '#243049',
    divider: '#1A2438',
    controlBorder: '#6B7C96',
    brand: '#4BA3F4',
    accentPressed: '#208AEF',
    onAccent: '#070B14',
    overlay: 'rgba(7, 11, 20, 0.64)',
  },
  tones: DARK_TONES,
  hues: {
    blue: DARK_TONES.accent,
    teal: DARK_TONES.info,
    violet: { foreground: '#A78BFA', background: '#272A48' },
    pink: { foreground: '#F472B6', background: '#32263E' },
    yellow: { foreground: '#FACC15', background: '#323328' },
    green: DARK_TONES.success,
    orange: { foreground: '#FB923C', background: '#332B2D' },
    slate: DARK_TONES.neutral,
  },
};
