import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { getGrayValue, type PlanarImage } from './planar-image';

const RGBA_CHANNEL_COUNT = 4;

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

export async function decodeQrCodes(image: PlanarImage): Promise<string[]> {
  const results = await readBarcodes(toImageData(image), {
    formats: ['QRCode'],
    tryInvert: false,
    tryRotate: false,
  });
  return results.map(({ text }) => text);
}
