import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const ROTATION_DURATION_MS = 1200;

export function SpinningView({ children }: PropsWithChildren): ReactNode {
  const degrees = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));

  useEffect(() => {
    const rotation = withTiming(360, { duration: ROTATION_DURATION_MS, easing: Easing.linear });
    degrees.set(withRepeat(rotation, Infinity));
  }, [degrees]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
