// A pixel budget rather than a longest edge, which would make a long receipt's text too small.
const MAX_PHOTO_PIXEL_COUNT = 5_000_000;

export const UPLOAD_JPEG_QUALITY = 0.85;

/** Returns the width to which a photo is scaled before upload. Photos are never enlarged. */
export function getUploadWidth(width: number, height: number): number {
  const scale = Math.sqrt(MAX_PHOTO_PIXEL_COUNT / (width * height));
  return scale < 1 ? Math.floor(width * scale) : width;
}
