import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { IncomingFile } from '@/features/uploads/upload-item';

type PhotoSource = 'camera' | 'gallery';

export function createPhotoFile(
  uri: string,
  source: PhotoSource,
  name?: string | null,
): IncomingFile {
  return { uri, name: name ?? 'photo.jpg', mimeType: 'image/*', source };
}

function convertResult({ assets }: ImagePickerResult, source: PhotoSource): IncomingFile[] {
  return (assets ?? []).map(({ uri, fileName }) => createPhotoFile(uri, source, fileName));
}

/** Browsers and older Android pickers ignore `selectionLimit`, so callers enforce it too. */
export async function pickGalleryPhotos(selectionLimit: number): Promise<IncomingFile[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit,
  });
  return convertResult(result, 'gallery');
}

export async function takeSystemCameraPhoto(): Promise<IncomingFile[]> {
  return convertResult(await launchCameraAsync({ mediaTypes: 'images' }), 'camera');
}
