import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useUploadPhotoUri } from '@/features/uploads/hooks/use-upload-photo-uri';
import { SPACING, useTheme } from '@/theme';

import type { UploadItem } from '@/features/uploads/upload-item';
import type { ReactNode } from 'react';

export function UploadPreview({ item }: { item: UploadItem }): ReactNode {
  const { colors } = useTheme();
  const uri = useUploadPhotoUri(item);
  if (item.isPhoto) {
    return (
      <Image
        source={uri}
        cachePolicy="memory"
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <View style={styles.document}>
      <Icon name="document-outline" size={40} color={colors.textTertiary} />
      <Text variant="calloutMedium" color="textSecondary" align="center" numberOfLines={2}>
        {item.fileName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  document: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
});
