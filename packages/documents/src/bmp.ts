import { decode } from 'bmp-ts';
import sharp from 'sharp';

import { assertImageSize } from './limits';

// Offsets in BITMAPINFOHEADER.
const WIDTH_OFFSET = 18;
const HEIGHT_OFFSET = 22;

export function isBmp(bytes: Uint8Array): boolean {
  return Buffer.from('BM').equals(bytes.subarray(0, 2));
}

/** Scanners and Windows tools write BMP, which sharp cannot read. */
export function convertBmpToPng(bytes: Uint8Array): Promise<Buffer> {
  const file = Buffer.from(bytes);
  // A negative height means that the rows are stored from top to bottom.
  assertImageSize(file.readInt32LE(WIDTH_OFFSET), Math.abs(file.readInt32LE(HEIGHT_OFFSET)));
  const { data, width, height } = decode(file, { toRGBA: true });
  // The decoder sets alpha to 0 in opaque images.
  return sharp(data, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .png({ compressionLevel: 0 })
    .toBuffer();
}
