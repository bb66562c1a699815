import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { applyFilters } from './image-filters';
import { sampleBox } from './image-sampler';
import { getGrayValue, type PlanarImage } from './planar-image';
import { locateQrCodes } from './qr-locator';

import type { PageGeometry } from './region-reader';
import type { RasterImage } from '@shipiao/documents';

const RGBA_CHANNEL_COUNT = 4;
/** Covers the quiet zone and the parts of the code that the locator missed. */
const CROP_MARGIN_RATIO = 1.5;
const CROP_SIZE = { width: 320, height: 320 };

/** Loads zxing from its package. By default it would download its WebAssembly from a CDN. */
export async function loadQrDecoder(): Promise<void> {
  const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  const wasmBinary = new Uint8Array(await readFile(wasmPath)).buffer;
  await prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
}

function toImageData(image: PlanarImage): ImageData {
  const { width, height } = image;
  const data = new Uint8ClampedArray(width * height * RGBA_CHANNEL_COUNT);
  for (let index = 0; index < width * height; index++) {
    const offset = index * RGBA_CHANNEL_COUNT;
    const gray = ((getGrayValue(image, index) + 1) * 127.5) | 0;
    data[offset] = data[offset + 1] = data[offset + 2] = gray;
  }
  return { data, width, height, colorSpace: 'srgb' };
}

/** Returns the payloads of the first located area that contains a readable QR code. */
export async function decodeQrCodes(image: RasterImage, geometry: PageGeometry): Promise<string[]> {
  for (const box of locateQrCodes(image, geometry)) {
    const side = Math.max(box.width, box.height) * CROP_MARGIN_RATIO;
    const crop = sampleBox(image, { ...box, width: side, height: side }, CROP_SIZE);
    applyFilters(crop, { channel: 'red', normalizeContrast: true });
    const results = await readBarcodes(toImageData(crop), {
      formats: ['QRCode'],
      tryInvert: false,
      tryRotate: false,
    });
    if (results.length > 0) return results.map(({ text }) => text);
  }
  return [];
}
