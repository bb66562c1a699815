import { Image } from 'expo-image';

import { IconTile } from '@/components/icon-tile';
import { RADIUS, useTheme } from '@/theme';

import { useUploadPhotoUri } from '../hooks/use-upload-photo-uri';

import type { UploadItem } from '../upload-item';
import type { ReactNode } from 'react';

export const THUMBNAIL_STYLE = { width: 44, height: 44, borderRadius: RADIUS.md };

export function UploadThumbnail({ item }: { item: UploadItem }): ReactNode {
  const { tones } = useTheme();
  const uri = useUploadPhotoUri(item);
  if (uri)
    return (
      <Image source={{ uri }} recyclingKey={item.id} cachePolicy="memory" style={THUMBNAIL_STYLE} />
    );
  return (
    <IconTile icon={item.isPhoto ? 'image-outline' : 'document-outline'} colors={tones.neutral} />
  );
}
