import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Touchable } from '@/components/touchable';
import { useUploadPhotoUri } from '@/features/uploads/hooks/use-upload-photo-uri';
import { createStyles, DISABLED_OPACITY, DURATION_MS, RADIUS } from '@/theme';

import type { UploadItem } from '@/features/uploads/upload-item';

export const TRAY_THUMBNAIL_HEIGHT = 64;

interface TrayThumbnailProps {
  photo: UploadItem;
  label: string;
  isRetaking: boolean;
  onPress: (uri: string) => void;
}

/** Shrinks into the tray when it mounts. */
export function TrayThumbnail({
  photo,
  label,
  isRetaking,
  onPress,
}: TrayThumbnailProps): ReactNode {
  const styles = useStyles();
  const uri = useUploadPhotoUri(photo);
  const progress = useSharedValue(0);
  const enteringStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [1.8, 1]) }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS.normal }));
  }, [progress]);

  return (
    <Animated.View style={enteringStyle}>
      <Touchable
        aria-label={label}
        onPress={() => uri !== null && onPress(uri)}
        style={[styles.frame, isRetaking && styles.retakingFrame]}
      >
        <Image
          source={uri}
          cachePolicy="none"
          style={[styles.image, isRetaking && styles.retakingImage]}
        />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    width: 48,
    height: TRAY_THUMBNAIL_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  retakingFrame: { borderWidth: 2, borderColor: colors.accent },
  image: { flex: 1 },
  retakingImage: { opacity: DISABLED_OPACITY },
}));
