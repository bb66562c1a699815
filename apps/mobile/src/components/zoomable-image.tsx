import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { useMeasuredSize } from './use-measured-size';

const MAX_SCALE = 4;

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** Clockwise, in multiples of 90 degrees. */
  rotation: number;
}

/** Fills its parent. Supports pinch, pan and double tap. */
export function ZoomableImage({ uri, label, rotation }: ZoomableImageProps): ReactElement {
  const [containerSize, onLayout] = useMeasuredSize();
  const [aspectRatio, setAspectRatio] = useState(1);

  const isSideways = rotation % 180 !== 0;
  const bounds =
    containerSize && fitContainer(isSideways ? 1 / aspectRatio : aspectRatio, containerSize);

  return (
    <View style={styles.container} onLayout={onLayout}>
      {bounds && (
        <ResumableZoom key={rotation} extendGestures maxScale={MAX_SCALE}>
          <View style={[styles.bounds, bounds]}>
            <Image
              source={{ uri }}
              accessibilityLabel={label}
              allowDownscaling={false}
              cachePolicy="memory"
              contentFit="contain"
              draggable={false}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              style={[
                isSideways ? { width: bounds.height, height: bounds.width } : bounds,
                { transform: [{ rotate: `${rotation}deg` }] },
              ]}
            />
          </View>
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  bounds: { alignItems: 'center', justifyContent: 'center' },
});
