import { View } from 'react-native';

import { createStyles, RADIUS } from '@/theme';

import type { ReactElement } from 'react';

/** `progress` is a fraction from 0 to 1. */
export function UploadProgressBar({ progress }: { progress: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${progress * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  track: { height: 3, borderRadius: RADIUS.pill, backgroundColor: tones.neutral.background },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
