import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { DURATION_MS, RADIUS, useTheme } from '@/theme';

import type { DimensionValue } from 'react-native';

const MIN_OPACITY = 0.45;

interface SkeletonProps {
  width?: DimensionValue;
  height: DimensionValue;
  radius?: number;
}

export function Skeleton({ width = '100%', height, radius }: SkeletonProps): ReactNode {
  const backgroundColor = useTheme().tones.neutral.background;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, { duration: DURATION_MS.highlight });
    opacity.set(withRepeat(fade, Infinity, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius ?? RADIUS.sm, backgroundColor }, pulseStyle]}
    />
  );
}
