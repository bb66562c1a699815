import { View } from 'react-native';

import { createStyles, RADIUS, SPACING } from '@/theme';

import type { ReactNode } from 'react';

/** Runs along the bottom edge of its card. `progress` is a fraction from 0 to 1. */
export function UploadProgressBar({ progress }: { progress: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${progress * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  track: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.xs,
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: tones.neutral.background,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
