import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATION_MS, LIGHT_THEME, RADIUS } from '@/theme';

import type { Rect } from '../../model/preview-geometry';
import type { ReactNode } from 'react';

export const ZOOM_TIMING = { duration: DURATION_MS.normal };

interface SourceHighlightProps {
  rect: Rect;
  isVisible: boolean;
  hasWarning: boolean;
}

/** Outlines `rect` and dims the rest. Paper is light in both themes, so the colors are fixed. */
export function SourceHighlight({ rect, isVisible, hasWarning }: SourceHighlightProps): ReactNode {
  const { left, top, width, height } = rect;
  const animatedStyle = useAnimatedStyle(() => ({
    left: withTiming(left, ZOOM_TIMING),
    top: withTiming(top, ZOOM_TIMING),
    width: withTiming(width, ZOOM_TIMING),
    height: withTiming(height, ZOOM_TIMING),
    opacity: withTiming(isVisible ? 1 : 0, ZOOM_TIMING),
  }));
  const borderColor = LIGHT_THEME.colors[hasWarning ? 'warning' : 'brand'];
  return (
    <Animated.View
      testID="source-highlight"
      style={[styles.outline, { borderColor }, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: RADIUS.xs,
    // The first shadow is the halo. The second spreads over the whole frame.
    boxShadow: '0 0 0 1.5px white, 0 0 0 1200px rgba(7, 11, 20, 0.35)',
    pointerEvents: 'none',
  },
});
