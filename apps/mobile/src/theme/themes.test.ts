import { describe, expect, it } from 'vitest';

import { DARK_THEME, LIGHT_THEME } from './themes';

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function getLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast({ foreground, background }) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(pairs, minContrast) {
  return pairs.filter((pair) => !(getContrast(pair) >= minContrast));
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme', (_name, { colors, tones, hues }) => {
  const pairWithSurfaces = (role) =>
    [colors.background, colors.surface, colors.card].map((background) => ({
      foreground: colors[role],
      background,
    }));

  it('gives text a contrast of 4.5 on every surface', () => {
    const roles = ['textPrimary', 'textSecondary', 'textTertiary', ...Object.keys(tones)];
    expect(findLowContrastPairs(roles.flatMap(pairWithSurfaces), 4.5)).toEqual([]);
  });

  it('gives every tone and hue a contrast of 4.5 on its tint', () => {
    const pairs = [...Object.values(tones), ...Object.values(hues)];
    expect(findLowContrastPairs(pairs, 4.5)).toEqual([]);
  });

  it('gives the label of a filled button a contrast of 4.5', () => {
    const fills = [colors.accent, colors.accentPressed, colors.danger];
    const pairs = fills.map((background) => ({ foreground: colors.onAccent, background }));
    expect(findLowContrastPairs(pairs, 4.5)).toEqual([]);
  });

  it('gives control borders and the focus outline a contrast of 3', () => {
    const pairs = ['controlBorder', 'brand'].flatMap(pairWithSurfaces);
    expect(findLowContrastPairs(pairs, 3)).toEqual([]);
  });
});
