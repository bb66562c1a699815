import { getPixelColor } from '@shipiao/test/fixtures/files/pixels';
import { encode as encodeBmp } from 'bmp-ts';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { decodeImage } from './raster-image';

function createImage(background = '#ff0000') {
  return sharp({ create: { width: 400, height: 200, channels: 4, background } });
}

test('EXIF orientation is applied', async () => {
  const bytes = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(await decodeImage(bytes)).toMatchObject({ width: 200, height: 400 });
});

test('Transparent pixels become white', async () => {
  const image = await decodeImage(await createImage('#00000000').png().toBuffer());
  expect(getPixelColor(image, 0.5, 0.5)).toBe('#fff');
});

test.each(['b-w', 'cmyk', 'rgb16'])('A %s image is decoded to 8-bit RGB', async (colorSpace) => {
  const pipeline = createImage().removeAlpha().toColourspace(colorSpace);
  const image = await decodeImage(await pipeline.tiff({ compression: 'lzw' }).toBuffer());
  expect(image.data).toHaveLength(400 * 200 * 3);
});

test('A BMP is decoded as opaque', async () => {
  const abgrPixel = Buffer.from([0, 0, 0, 255]);
  const { data } = encodeBmp({ data: abgrPixel, width: 1, height: 1, bitPP: 24 });
  expect(getPixelColor(await decodeImage(data), 0, 0)).toBe('#f00');
});

test.each([
  [{ maxSide: 100 }, 100],
  [{ maxSide: 1000 }, 400],
  [{ maxPixels: 20_000 }, 200],
])('The limit %o scales a 400-pixel width to %i', async (limits, width) => {
  expect(await decodeImage(await createImage().png().toBuffer(), limits)).toMatchObject({ width });
});

test.each(['jpeg', 'png'])('A truncated %s is reported as corrupt', async (format) => {
  const bytes = await createImage().toFormat(format).toBuffer();
  await expect(decodeImage(bytes.subarray(0, -100))).rejects.toMatchObject({
    code: 'corrupt_file',
  });
});

test('An image over 64 megapixels is rejected by its header', async () => {
  const bytes = await createImage().jpeg().toBuffer();
  const frameHeaderOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(8001, frameHeaderOffset + 5);
  bytes.writeUInt16BE(8000, frameHeaderOffset + 7);
  await expect(decodeImage(bytes)).rejects.toMatchObject({
    code: 'image_too_large',
    message: expect.stringContaining('64 megapixels'),
  });
});
