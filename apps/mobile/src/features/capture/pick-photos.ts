import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { IncomingFile } from '@/features/uploads/upload-item';

type Photo = Pick<ImagePickerAsset, 'uri' | 'fileName' | 'mimeType'>;
type PhotoSource = 'camera' | 'gallery';

export function createPhotoFile(
  { uri, fileName, mimeType }: Photo,
  source: PhotoSource,
): IncomingFile {
  return { uri, name: fileName ?? 'photo.jpg', mimeType: mimeType ?? 'image/jpeg', source };
}

function convertResult({ assets }: ImagePickerResult, source: PhotoSource): IncomingFile[] {
  return (assets ?? []).map((asset) => createPhotoFile(asset, source));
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
