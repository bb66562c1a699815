import { rotatePoint, toImagePoint, type OrientedBox } from './oriented-box';
import { CHANNEL_COUNT, type PlanarImage } from './planar-image';

import type { Point, RasterImage, Size } from '@shipiao/documents';

// Sampling is the largest cost outside inference. A pixel is therefore loaded as one integer,
// 0xBBGGRR, and red and blue are computed together in separate halves of that integer.
const RED_BLUE_MASK = 0xff00ff;
const GREEN_MASK = 0x00ff00;
const BYTES_PER_PIXEL = 3;
/** Positions and interpolation weights are fixed-point numbers with 8 fractional bits. */
const FRACTION_BITS = 8;
const FIXED_ONE = 1 << FRACTION_BITS;
const FRACTION_MASK = FIXED_ONE - 1;

/** From this many source pixels per output pixel, bilinear interpolation skips thin strokes. */
const MIN_AVERAGING_STEP = 2.5;
const MAX_TAPS_PER_AXIS = 4;
/** Both sides of a sampled image must be at least this long. */
export const MIN_IMAGE_SIDE = MAX_TAPS_PER_AXIS + 1;

interface PixelSource extends Size {
  view: DataView;
}

/** One output row: the source position of its first pixel, and the change per column. */
interface SampleRow {
  index: number;
  start: Point;
  step: Point;
}

function clamp(value: number, maximum: number): number {
  const integer = value | 0;
  if (integer < 0) return 0;
  return integer > maximum ? maximum : integer;
}

function blendPixels(first: number, second: number, weight: number): number {
  const rest = FIXED_ONE - weight;
  const redBlue =
    Math.imul(first & RED_BLUE_MASK, rest) + Math.imul(second & RED_BLUE_MASK, weight);
  const green = Math.imul(first & GREEN_MASK, rest) + Math.imul(second & GREEN_MASK, weight);
  return ((redBlue >> FRACTION_BITS) & RED_BLUE_MASK) | ((green >> FRACTION_BITS) & GREEN_MASK);
}

/** Blends the pixel at `offset` with its right neighbor, reading no byte beyond that neighbor. */
function blendWithNextPixel(view: DataView, offset: number, weight: number): number {
  return blendPixels(view.getInt32(offset, true), view.getInt32(offset + 2, true) >> 8, weight);
}

function interpolateRow(source: PixelSource, row: SampleRow, output: PlanarImage): void {
  const { view } = source;
  const { data, width } = output;
  const planeSize = width * output.height;
  const stride = source.width * BYTES_PER_PIXEL;
  const maxX = (source.width - 1) * FIXED_ONE - 1;
  const maxY = (source.height - 1) * FIXED_ONE - 1;
  const { x: startX, y: startY } = row.start;
  const { x: stepX, y: stepY } = row.step;
  const scale = 2 / 255;
  for (let column = 0, index = row.index * width; column < width; column++, index++) {
    const x = clamp((startX + column * stepX - 0.5) * FIXED_ONE, maxX);
    const y = clamp((startY + column * stepY - 0.5) * FIXED_ONE, maxY);
    const offset = (y >> FRACTION_BITS) * stride + (x >> FRACTION_BITS) * BYTES_PER_PIXEL;
    const top = blendWithNextPixel(view, offset, x & FRACTION_MASK);
    const bottom = blendWithNextPixel(view, offset + stride, x & FRACTION_MASK);
    const pixel = blendPixels(top, bottom, y & FRACTION_MASK);
    data[index] = (pixel >> 16) * scale - 1;
    data[planeSize + index] = ((pixel >> 8) & 0xff) * scale - 1;
    data[2 * planeSize + index] = (pixel & 0xff) * scale - 1;
  }
}

function averageRow(
  source: PixelSource,
  row: SampleRow,
  tapCount: number,
  output: PlanarImage,
): void {
  const { view } = source;
  const { data, width } = output;
  const planeSize = width * output.height;
  const stride = source.width * BYTES_PER_PIXEL;
  // A load takes one byte of the next pixel, so the last column is left out.
  const maxLeft = source.width - tapCount - 1;
  const maxTop = source.height - tapCount;
  const { x: startX, y: startY } = row.start;
  const { x: stepX, y: stepY } = row.step;
  const radius = (tapCount - 1) / 2;
  const scale = 2 / 255 / tapCount ** 2;
  for (let column = 0, index = row.index * width; column < width; column++, index++) {
    const left = clamp(startX + column * stepX - radius, maxLeft);
    const top = clamp(startY + column * stepY - radius, maxTop);
    let redBlue = 0;
    let green = 0;
    for (let y = top; y < top + tapCount; y++) {
      for (let x = left; x < left + tapCount; x++) {
        const pixel = view.getInt32(y * stride + x * BYTES_PER_PIXEL, true);
        redBlue += pixel & RED_BLUE_MASK;
        green += pixel & GREEN_MASK;
      }
    }
    data[index] = (redBlue >> 16) * scale - 1;
    data[planeSize + index] = (green >> 8) * scale - 1;
    data[2 * planeSize + index] = (redBlue & 0xffff) * scale - 1;
  }
}

/** Crops, rotates and resizes `box` to `size` in one pass. Edge pixels extend past the image. */
export function sampleBox(
  image: RasterImage,
  box: OrientedBox,
  { width, height }: Size,
): PlanarImage {
  const view = new DataView(image.data.buffer, image.data.byteOffset, image.data.byteLength);
  const source = { view, width: image.width, height: image.height };
  const output = { data: new Float32Array(CHANNEL_COUNT * width * height), width, height };
  const stepX = box.width / width;
  const stepY = box.height / height;
  const step = rotatePoint({ x: stepX, y: 0 }, box.angle);
  const smallerStep = Math.min(stepX, stepY);
  const tapCount = Math.min(Math.round(smallerStep), MAX_TAPS_PER_AXIS);
  for (let index = 0; index < height; index++) {
    const row = {
      index,
      start: toImagePoint(box, { x: stepX / 2, y: (index + 0.5) * stepY }),
      step,
    };
    if (smallerStep < MIN_AVERAGING_STEP) interpolateRow(source, row, output);
    else averageRow(source, row, tapCount, output);
  }
  return output;
}
