import sharp, { type Sharp } from 'sharp';

import { convertBmpToPng, isBmp } from './bmp';
import { DocumentError } from './errors';
import { assertImageSize } from './limits';

const JPEG_QUALITY = 85;

/** Decoded pixels: row-major 8-bit RGB without alpha or row padding. */
export interface RasterImage {
  data: Uint8Array;
  width: number;
  height: number;
}

interface DecodedImage extends RasterImage {
  /** The file had transparency, which was composited over white. */
  hadAlpha: boolean;
}

/** Applies EXIF orientation, composites alpha over white and downscales to the given limits. */
export async function decodeImage(
  bytes: Uint8Array,
  { maxSide = Infinity, maxPixels = Infinity } = {},
): Promise<DecodedImage> {
  try {
    const input = isBmp(bytes) ? await convertBmpToPng(bytes) : bytes;
    // Phone cameras write JPEGs that trigger decoder warnings, so only truncation is an error.
    const pipeline = sharp(input, {
      autoOrient: true,
      failOn: 'truncated',
      limitInputPixels: false,
    });
    const { width, height, hasAlpha } = await pipeline.metadata();
    assertImageSize(width, height);

    const areaScale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
    const side = Math.min(maxSide, Math.round(Math.max(width, height) * areaScale));
    pipeline
      .resize({ width: side, height: side, fit: 'inside' })
      .flatten({ background: 'white' })
      .toColourspace('srgb');
    return { ...(await convertToRasterImage(pipeline)), hadAlpha: hasAlpha };
  } catch (error) {
    if (error instanceof DocumentError) throw error;
    throw new DocumentError('corrupt_file', 'The image is damaged or truncated.');
  }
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
