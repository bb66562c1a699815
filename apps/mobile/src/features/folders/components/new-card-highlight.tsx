import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import Animated, {
  FadeInUp,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { DURATION_MS, RADIUS, createStyles } from '@/theme';

const ENTER_ANIMATION = FadeInUp.duration(DURATION_MS.normal);
const TINT_OPACITY = 0.14;

export function NewCardHighlight({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(TINT_OPACITY);
  const tintStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(DURATION_MS.highlight, withTiming(0, { duration: DURATION_MS.slow })));
  }, [opacity]);

  return (
    <Animated.View entering={ENTER_ANIMATION}>
      {children}
      <Animated.View style={[styles.tint, tintStyle]} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tint: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.brand,
    pointerEvents: 'none',
  },
}));
