import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { getUploadWidth, UPLOAD_JPEG_QUALITY } from './photo-size';

/** Converts an image, including HEIC, to an upright JPEG of upload size and returns its URI. */
export async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const width = getUploadWidth(image.width, image.height);
    if (width < image.width) {
      const fullSizeImage = image;
      image = await context.resize({ width }).renderAsync();
      fullSizeImage.release();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: UPLOAD_JPEG_QUALITY })).uri;
  } finally {
    // A decoded photo holds about 50 MB of native memory until it is released.
    image?.release();
    context.release();
  }
}
