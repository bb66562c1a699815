import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { useMeasuredSize } from '@/components/use-measured-size';
import { RADIUS, SPACING } from '@/theme';

import { getGuideSize, type GuideShape } from '../guide-geometry';

import type { ReactNode } from 'react';

const OVERLAY_COLOR = 'rgba(7, 11, 20, 0.72)';
const BRACKET_LENGTH = 28;
const BRACKET_WIDTH = 3;

// The brackets sit just outside the window, where they stay visible beside white paper.
const OFFSET = -BRACKET_WIDTH;

// One top-left bracket, rotated into each corner.
const CORNER_STYLES = [
  { left: OFFSET, top: OFFSET },
  { right: OFFSET, top: OFFSET, transform: [{ rotate: '90deg' }] },
  { right: OFFSET, bottom: OFFSET, transform: [{ rotate: '180deg' }] },
  { left: OFFSET, bottom: OFFSET, transform: [{ rotate: '270deg' }] },
];

interface EdgeGuideProps {
  shape: GuideShape;
  hint: string;
}

/** Helps with aiming only. The photo is not cropped to the window. */
export function EdgeGuide({ shape, hint }: EdgeGuideProps): ReactNode {
  const [frame, onLayout] = useMeasuredSize();
  return (
    <View style={styles.frame} onLayout={onLayout}>
      <View style={styles.margin} />
      {frame && (
        <View style={[styles.window, getGuideSize(frame, shape)]}>
          {CORNER_STYLES.map((cornerStyle, index) => (
            <View key={index} style={[styles.bracket, cornerStyle]} />
          ))}
        </View>
      )}
      <View style={styles.margin}>
        <Text aria-live="polite" variant="calloutMedium" align="center" style={styles.hint}>
          {hint}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  margin: { flex: 1 },
  window: { borderRadius: RADIUS.lg, boxShadow: `0 0 0 1200px ${OVERLAY_COLOR}` },
  bracket: {
    position: 'absolute',
    width: BRACKET_LENGTH,
    height: BRACKET_LENGTH,
    borderColor: 'white',
    borderLeftWidth: BRACKET_WIDTH,
    borderTopWidth: BRACKET_WIDTH,
    borderTopLeftRadius: RADIUS.lg + BRACKET_WIDTH,
  },
  hint: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
});
