import { rotatePoint, toImagePoint, type OrientedBox } from './oriented-box';
import { CHANNEL_COUNT, type PlanarImage } from './planar-image';

import type { Point, RasterImage, Size } from '@shipiao/documents';

const BYTE_TO_UNIT = 2 / 255;
/** From this many source pixels per output pixel, bilinear interpolation skips thin strokes. */
const MIN_AVERAGING_STEP = 1.7;
const MAX_TAPS_PER_AXIS = 4;

/** Source position of the first output pixel, and its change per output column and row. */
interface SamplingGrid {
  origin: Point;
  columnStep: Point;
  rowStep: Point;
}

function interpolatePixels(image: RasterImage, grid: SamplingGrid, output: PlanarImage): void {
  const { data: source } = image;
  const { data, width, height } = output;
  const { x: stepX, y: stepY } = grid.columnStep;
  const planeSize = width * height;
  const stride = image.width * CHANNEL_COUNT;
  // Just inside the last pixel, so that its right and lower neighbors exist.
  const maxX = Math.max(0, image.width - 1.001);
  const maxY = Math.max(0, image.height - 1.001);
  for (let row = 0; row < height; row++) {
    const startX = grid.origin.x + row * grid.rowStep.x - 0.5;
    const startY = grid.origin.y + row * grid.rowStep.y - 0.5;
    for (let column = 0; column < width; column++) {
      const x = Math.min(Math.max(startX + column * stepX, 0), maxX);
      const y = Math.min(Math.max(startY + column * stepY, 0), maxY);
      const weightX = x - (x | 0);
      const weightY = y - (y | 0);
      const offset = (y | 0) * stride + (x | 0) * CHANNEL_COUNT;
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const index = offset + channel;
        const topLeft = source[index] ?? 0;
        const bottomLeft = source[index + stride] ?? 0;
        const top = topLeft + ((source[index + CHANNEL_COUNT] ?? 0) - topLeft) * weightX;
        const bottom =
          bottomLeft + ((source[index + stride + CHANNEL_COUNT] ?? 0) - bottomLeft) * weightX;
        data[(2 - channel) * planeSize + row * width + column] =
          (top + (bottom - top) * weightY) * BYTE_TO_UNIT - 1;
      }
    }
  }
}

function averagePixels(
  image: RasterImage,
  grid: SamplingGrid,
  tapCount: number,
  output: PlanarImage,
): void {
  const { data: source } = image;
  const { data, width, height } = output;
  const { x: stepX, y: stepY } = grid.columnStep;
  const planeSize = width * height;
  const stride = image.width * CHANNEL_COUNT;
  const maxLeft = image.width - tapCount;
  const maxTop = image.height - tapCount;
  const scale = BYTE_TO_UNIT / tapCount ** 2;
  for (let row = 0; row < height; row++) {
    const startX = grid.origin.x + row * grid.rowStep.x - tapCount / 2 + 0.5;
    const startY = grid.origin.y + row * grid.rowStep.y - tapCount / 2 + 0.5;
    for (let column = 0; column < width; column++) {
      const left = Math.max(Math.min((startX + column * stepX) | 0, maxLeft), 0);
      const top = Math.max(Math.min((startY + column * stepY) | 0, maxTop), 0);
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let tapRow = 0; tapRow < tapCount; tapRow++) {
        let index = (top + tapRow) * stride + left * CHANNEL_COUNT;
        for (let tap = 0; tap < tapCount; tap++, index += CHANNEL_COUNT) {
          red += source[index] ?? 0;
          green += source[index + 1] ?? 0;
          blue += source[index + 2] ?? 0;
        }
      }
      const outputIndex = row * width + column;
      data[outputIndex] = blue * scale - 1;
      data[planeSize + outputIndex] = green * scale - 1;
      data[2 * planeSize + outputIndex] = red * scale - 1;
    }
  }
}

/** Crops, rotates and resizes `box` to `size` in one pass. Edge pixels extend past the image. */
export function sampleBox(image: RasterImage, box: OrientedBox, size: Size): PlanarImage {
  const { width, height } = size;
  const stepX = box.width / width;
  const stepY = box.height / height;
  const grid = {
    origin: toImagePoint(box, { x: stepX / 2, y: stepY / 2 }),
    columnStep: rotatePoint({ x: stepX, y: 0 }, box.angle),
    rowStep: rotatePoint({ x: 0, y: stepY }, box.angle),
  };
  const output = { data: new Float32Array(CHANNEL_COUNT * width * height), width, height };
  const step = Math.min(stepX, stepY);
  if (step < MIN_AVERAGING_STEP) interpolatePixels(image, grid, output);
  else averagePixels(image, grid, Math.min(Math.round(step), MAX_TAPS_PER_AXIS), output);
  return output;
}
