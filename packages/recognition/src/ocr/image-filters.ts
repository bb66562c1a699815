import { CHANNEL_COUNT, type PlanarImage } from './image-sampler';

import type { RegionOptions } from '../page-content';

export interface ContrastLevels {
  /** The fraction of pixels that become black. */
  blackFraction: number;
  /** The fraction of pixels that become white. */
  whiteFraction: number;
  /** Limits the amplification of paper texture in a region with little ink. */
  maxGain: number;
}

const REGION_LEVELS: ContrastLevels = { blackFraction: 0.02, whiteFraction: 0.3, maxGain: 8 };
const HISTOGRAM_BIN_COUNT = 256;
const HISTOGRAM_SAMPLE_COUNT = 20_000;
const PLANE_INDEXES = { blue: 0, green: 1, red: 2 };

function getPlane({ data, width, height }: PlanarImage, planeIndex: number): Float32Array {
  return data.subarray(planeIndex * width * height, (planeIndex + 1) * width * height);
}

export function getGrayValue({ data, width, height }: PlanarImage, pixelIndex: number): number {
  const planeSize = width * height;
  const blue = data[pixelIndex] ?? 0;
  const green = data[planeSize + pixelIndex] ?? 0;
  const red = data[2 * planeSize + pixelIndex] ?? 0;
  return (blue + 2 * green + red) / 4;
}

function computeHistogram(image: PlanarImage): Float32Array {
  const pixelCount = image.width * image.height;
  // An odd stride visits every column of an image whose width is a multiple of 8.
  const stride = Math.floor(pixelCount / HISTOGRAM_SAMPLE_COUNT) | 1;
  const histogram = new Float32Array(HISTOGRAM_BIN_COUNT);
  for (let index = 0; index < pixelCount; index += stride) {
    const bin = Math.round(((getGrayValue(image, index) + 1) / 2) * (HISTOGRAM_BIN_COUNT - 1));
    histogram[bin] = (histogram[bin] ?? 0) + stride / pixelCount;
  }
  return histogram;
}

function getQuantile(histogram: Float32Array, fraction: number): number {
  let cumulativeFraction = 0;
  const bin = histogram.findIndex((share) => (cumulativeFraction += share) >= fraction);
  return (2 * bin) / (HISTOGRAM_BIN_COUNT - 1) - 1;
}

/** Stretches the brightness range of `image` in place. */
export function stretchContrast(image: PlanarImage, levels: ContrastLevels): void {
  const histogram = computeHistogram(image);
  const black = getQuantile(histogram, levels.blackFraction);
  const white = getQuantile(histogram, 1 - levels.whiteFraction);
  const gain = Math.min(2 / (white - black), levels.maxGain);
  const { data } = image;
  for (let index = 0; index < data.length; index++) {
    const value = ((data[index] ?? 0) - white) * gain + 1;
    data[index] = value > 1 ? 1 : value < -1 ? -1 : value;
  }
}

function selectChannel(image: PlanarImage, channel: NonNullable<RegionOptions['channel']>): void {
  const values =
    channel === 'gray'
      ? getPlane(image, 0).map((_, index) => getGrayValue(image, index))
      : getPlane(image, PLANE_INDEXES[channel]);
  for (let index = 0; index < CHANNEL_COUNT; index++) getPlane(image, index).set(values);
}

type Kernel = (previous: number, current: number, next: number) => number;

const BLUR_KERNEL: Kernel = (previous, current, next) => (previous + current + next) / 3;

/** Applies a separable 3 x 3 filter in place. */
function applyKernel({ data, width, height }: PlanarImage, kernel: Kernel): void {
  for (const { step, length } of [
    { step: 1, length: width },
    { step: width, length: height },
  ]) {
    const source = data.slice();
    for (let index = 0; index < data.length; index++) {
      const position = ((index / step) | 0) % length;
      if (position === 0 || position === length - 1) continue;
      data[index] = kernel(
        source[index - step] ?? 0,
        source[index] ?? 0,
        source[index + step] ?? 0,
      );
    }
  }
}

/** Applies the filters named in `options` to `image` in place. */
export function applyFilters(image: PlanarImage, options: RegionOptions): void {
  if (options.channel) selectChannel(image, options.channel);
  if (options.strokeFilter === 'thicken') applyKernel(image, Math.min);
  if (options.strokeFilter) applyKernel(image, BLUR_KERNEL);
  if (options.normalizeContrast) stretchContrast(image, REGION_LEVELS);
}
