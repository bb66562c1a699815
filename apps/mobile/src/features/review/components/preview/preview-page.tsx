import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTranslations } from '@/i18n';
import { LIGHT_THEME, SPACING } from '@/theme';

import { SourceHighlight, ZOOM_TIMING } from './source-highlight';
import { useReviewContext } from '../../hooks/use-review-context';
import {
  getBoxRect,
  getPageRect,
  getZoomTransform,
  IDENTITY_TRANSFORM,
  padRect,
  transformRect,
} from '../../model/preview-geometry';
import { reviewTranslations } from '../../translations';

import type { Size } from '@/components/use-measured-size';
import type { FieldBoxes } from '@shipiao/domain';

// Screen reader and keyboard users reach the same actions through the form and the buttons.
const POINTER_ONLY_PROPS = { accessible: false, tabIndex: -1 } as const;

interface PreviewPageProps {
  uri: string;
  pageIndex: number;
  boxes: FieldBoxes;
  frame: Size;
  onBackgroundPress: () => void;
}

/** Shows one page, zoomed to the box of the active field if it has one. */
export function PreviewPage({
  uri,
  pageIndex,
  boxes,
  frame,
  onBackgroundPress,
}: PreviewPageProps): ReactNode {
  const t = useTranslations(reviewTranslations);
  const { activeField, fieldOrder, warnings, focusField } = useReviewContext();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  const page = getPageRect(frame, aspectRatio ?? 1);
  const activeBox = aspectRatio !== null && activeField !== null ? boxes[activeField] : undefined;
  const target = activeBox ? getBoxRect(page, activeBox) : page;
  const transform = activeBox ? getZoomTransform(frame, page, target) : IDENTITY_TRANSFORM;

  const { scale, offsetX, offsetY } = transform;
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(offsetX, ZOOM_TIMING) },
      { translateY: withTiming(offsetY, ZOOM_TIMING) },
      { scale: withTiming(scale, ZOOM_TIMING) },
    ],
  }));

  return (
    <>
      <Animated.View style={[styles.layer, zoomStyle]}>
        <Pressable
          {...POINTER_ONLY_PROPS}
          style={StyleSheet.absoluteFill}
          onPress={onBackgroundPress}
        >
          <Image
            source={{ uri }}
            accessibilityLabel={t('preview')}
            allowDownscaling={false}
            cachePolicy="memory"
            contentFit="contain"
            style={StyleSheet.absoluteFill}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          />
        </Pressable>
        {fieldOrder.map((name) => {
          const box = boxes[name];
          if (aspectRatio === null || box?.pageIndex !== pageIndex) return null;
          const isOutlined = !activeBox && warnings.has(name);
          return (
            <Pressable
              {...POINTER_ONLY_PROPS}
              key={name}
              testID={`source-${name}`}
              style={[
                styles.box,
                isOutlined && styles.outlined,
                padRect(getBoxRect(page, box), SPACING.xxs),
              ]}
              onPress={() => focusField(name)}
            />
          );
        })}
      </Animated.View>
      <SourceHighlight
        rect={padRect(transformRect(target, transform), SPACING.xs)}
        isVisible={activeBox !== undefined}
        hasWarning={activeField !== null && warnings.has(activeField)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, transformOrigin: 'left top' },
  box: { position: 'absolute' },
  outlined: { borderWidth: 1, borderRadius: 2, borderColor: LIGHT_THEME.colors.warning },
});
