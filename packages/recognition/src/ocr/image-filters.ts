import { getGrayValue, getPlane, PLANE_INDEXES, type PlanarImage } from './planar-image';

import type { RegionOptions } from '../page-content';
import type { Size } from '@shipiao/documents';

export interface ContrastLevels {
  /** The fraction of pixels that become black. */
  blackFraction: number;
  /** The fraction of pixels that become white. */
  whiteFraction: number;
  /** Limits the amplification of paper texture in a region with little ink. */
  maxGain: number;
}

const REGION_LEVELS: ContrastLevels = { blackFraction: 0.02, whiteFraction: 0.3, maxGain: 8 };
/** Dot pitch grows with the line height, and so does the blur that joins the dots. */
const LINE_HEIGHT_PER_BLUR = 16;
const HIGHLIGHT_QUANTILE = 0.97;
/** As a fraction of the contrast between ink and paper. */
const MAX_CLIPPED_CONTRAST = 0.6;
const HISTOGRAM_BIN_COUNT = 256;
/** Gives about 1,500 samples for a line and 15,000 for a page. */
const HISTOGRAM_SAMPLES_PER_ROW = 20;

function computeHistogram(image: PlanarImage): Float32Array {
  const pixelCount = image.width * image.height;
  // An odd stride visits every column of an image whose width is a multiple of 8.
  const stride = Math.floor(Math.sqrt(pixelCount) / HISTOGRAM_SAMPLES_PER_ROW) | 1;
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

function scaleValues(values: Float32Array, gain: number, offset: number): void {
  const { length } = values;
  for (let index = 0; index < length; index++) {
    const value = (values[index] ?? 0) * gain + offset;
    // Clamps to [-1, 1] without a branch, which paper noise around white would make unpredictable.
    values[index] = (Math.abs(value + 1) - Math.abs(value - 1)) / 2;
  }
}

/** Stretches the brightness range of `image` in place. */
export function stretchContrast(image: PlanarImage, levels: ContrastLevels): void {
  const histogram = computeHistogram(image);
  const black = getQuantile(histogram, levels.blackFraction);
  const paper = getQuantile(histogram, 1 - levels.whiteFraction);
  const highlight = getQuantile(histogram, HIGHLIGHT_QUANTILE);
  // Where most of the paper is in shadow, making it white would erase the print on the lit rest.
  const isPartlyLit = highlight - paper > MAX_CLIPPED_CONTRAST * (paper - black);
  const white = isPartlyLit ? highlight : paper;
  const gain = Math.min(2 / (white - black), levels.maxGain);
  scaleValues(image.data, gain, 1 - white * gain);
}

function selectChannel(
  image: PlanarImage,
  channel: NonNullable<RegionOptions['channel']>,
): Float32Array {
  if (channel === 'gray') return getPlane(image, 0).map((_, index) => getGrayValue(image, index));
  return getPlane(image, PLANE_INDEXES[channel]);
}

/** Replaces each pixel with the mean of its 3 x 3 neighborhood, in place. */
function blurPlane(plane: Float32Array, { width, height }: Size): void {
  const blurRun = (start: number, step: number, length: number): void => {
    let previous = plane[start] ?? 0;
    for (let index = start + step; index < start + (length - 1) * step; index += step) {
      const current = plane[index] ?? 0;
      const next = plane[index + step] ?? 0;
      plane[index] = (previous + current + next) / 3;
      previous = current;
    }
  };
  for (let row = 0; row < height; row++) blurRun(row * width, 1, width);
  for (let column = 0; column < width; column++) blurRun(column, width, height);
}

/** Applies a gamma of 2, which restores the weight of strokes that blurring made gray. */
function darkenMidtones({ data }: PlanarImage): void {
  for (let index = 0; index < data.length; index++) {
    const brightness = ((data[index] ?? 0) + 1) / 2;
    data[index] = 2 * brightness * brightness - 1;
  }
}

function getBlurCount(strokeFilter: RegionOptions['strokeFilter'], lineHeight: number): number {
  if (strokeFilter === 'dotMatrix') return Math.round(lineHeight / LINE_HEIGHT_PER_BLUR);
  return strokeFilter === 'blur' ? 1 : 0;
}

/** Applies the filters named in `options` in place. `dotMatrix` expects a single line. */
export function applyFilters(image: PlanarImage, options: RegionOptions): void {
  const { channel, strokeFilter, normalizeContrast } = options;
  const isDotMatrix = strokeFilter === 'dotMatrix';
  const blurCount = getBlurCount(strokeFilter, image.height);
  const planes = Object.values(PLANE_INDEXES).map((index) => getPlane(image, index));
  const selectedPlane = channel && selectChannel(image, channel);
  for (const plane of selectedPlane ? [selectedPlane] : planes) {
    for (let count = 0; count < blurCount; count++) blurPlane(plane, image);
  }
  if (selectedPlane) for (const plane of planes) plane.set(selectedPlane);
  if (normalizeContrast || isDotMatrix) stretchContrast(image, REGION_LEVELS);
  if (isDotMatrix) darkenMidtones(image);
}
