import sharp, { type Metadata, type Sharp } from 'sharp';

import { DocumentError } from './errors';
import { MAX_IMAGE_PIXELS } from './limits';

const PIXELS_PER_MEGAPIXEL = 1_000_000;
const JPEG_QUALITY = 85;

/** Decoded pixels: row-major 8-bit RGB without alpha or row padding. */
export interface RasterImage {
  data: Uint8Array;
  width: number;
  height: number;
}

function throwCorruptImage(): never {
  throw new DocumentError('corrupt_file', 'The image is damaged or truncated.');
}

/** Reads the header only, and enforces the pixel limit. */
export async function readImageMetadata(bytes: Uint8Array): Promise<Metadata> {
  const metadata = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwCorruptImage);
  const { width, height } = metadata;
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new DocumentError(
      'image_too_large',
      `The image is ${width} x ${height} pixels; the limit is ${MAX_IMAGE_PIXELS / PIXELS_PER_MEGAPIXEL} megapixels.`,
    );
  }
  return metadata;
}

/** Applies EXIF orientation, composites alpha over white and downscales to the given limits. */
export async function decodeImage(
  bytes: Uint8Array,
  { maxSide = Infinity, maxPixels = Infinity } = {},
): Promise<RasterImage> {
  const { width, height } = await readImageMetadata(bytes);
  const areaScale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
  const side = Math.min(maxSide, Math.round(Math.max(width, height) * areaScale));
  // Phone cameras write JPEGs that trigger decoder warnings, so only truncation is an error.
  const pipeline = sharp(bytes, { autoOrient: true, failOn: 'truncated' })
    .resize({ width: side, height: side, fit: 'inside' })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
  return convertToRasterImage(pipeline).catch(throwCorruptImage);
}

export function createImagePipeline({ data, width, height }: RasterImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

/** `pipeline` must produce three channels. */
export async function convertToRasterImage(pipeline: Sharp): Promise<RasterImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function encodeJpeg(image: RasterImage): Promise<Buffer> {
  // Chroma subsampling blurs thin red strokes such as seals and form rules.
  return createImagePipeline(image)
    .jpeg({ quality: JPEG_QUALITY, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
