import { extractComponents } from './connected-components';
import { applyFilters, stretchContrast, type ContrastLevels } from './image-filters';
import { sampleBox } from './image-sampler';
import {
  fitBox,
  getAxisDeviation,
  padBox,
  toImagePoint,
  toRadians,
  type OrientedBox,
} from './oriented-box';

import type { Model } from './inference';
import type { RegionOptions } from '../page-content';
import type { Point, RasterImage, Size } from '@shipiao/documents';

/** The core of a text line as the detector marks it, in image coordinates. */
export interface Detection {
  outline: Point[];
  /** The size of one detector pixel. */
  pixelSize: number;
  /** The line's box along its principal axis. Its angle is ambiguous by 180°. */
  box: OrientedBox;
}

const DEFAULT_LONGER_SIDE = 960;
/** Keeps the text of a long receipt or screenshot large enough. */
const MIN_SHORTER_SIDE = 304;
/** The detector needs about 150 bytes per input pixel. */
const MAX_PIXEL_COUNT = 1_300_000;
const MAX_LONGER_SIDE = 8192;
const INPUT_SIZE_MULTIPLE = 32;
const PIXEL_THRESHOLD = 0.3;
const MIN_MEAN_SCORE = 0.5;
const MIN_PIXEL_COUNT = 8;
/** The detector is trained on boxes shrunk in proportion to area / perimeter. */
const UNCLIP_RATIO = 1.8;
/** The detector misses faint dot-matrix print at its photographed contrast. */
const DETECTION_LEVELS: ContrastLevels = { blackFraction: 0.003, whiteFraction: 0.05, maxGain: 3 };
/** The principal axis of a shorter box says little about the direction of its text. */
const MIN_ELONGATED_ASPECT_RATIO = 2.5;
export const MAX_LINE_DEVIATION = toRadians(25);

function fitLineBox(outline: readonly Point[], pixelSize: number, angle: number): OrientedBox {
  const core = padBox(fitBox(outline, angle), pixelSize / 2);
  const perimeter = 2 * (core.width + core.height);
  return padBox(core, (UNCLIP_RATIO * core.width * core.height) / perimeter);
}

function toInputLength(length: number): number {
  return Math.max(1, Math.round(length / INPUT_SIZE_MULTIPLE)) * INPUT_SIZE_MULTIPLE;
}

export function getDetectionScale({ width, height }: Size, minScale: number): number {
  const longerSide = Math.max(width, height);
  const scale = Math.max(
    DEFAULT_LONGER_SIDE / longerSide,
    MIN_SHORTER_SIDE / Math.min(width, height),
    minScale,
  );
  return Math.min(
    scale,
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
    MAX_LONGER_SIDE / longerSide,
  );
}

/** Detects text in `region`, resized by `scale`. */
export async function detectText(
  detector: Model,
  image: RasterImage,
  region: OrientedBox,
  scale: number,
  filters: RegionOptions = {},
): Promise<Detection[]> {
  const size = {
    width: toInputLength(region.width * scale),
    height: toInputLength(region.height * scale),
  };
  const input = sampleBox(image, region, size);
  // The detector needs joined dots only; the full dot-matrix filter would merge adjacent lines.
  const inputFilters: RegionOptions =
    filters.strokeFilter === 'dotMatrix'
      ? { ...filters, strokeFilter: 'blur', normalizeContrast: true }
      : filters;
  applyFilters(input, inputFilters);
  if (!inputFilters.normalizeContrast) stretchContrast(input, DETECTION_LEVELS);
  const scores = await detector.runInference(input);

  const stepX = region.width / size.width;
  const stepY = region.height / size.height;
  const pixelSize = (stepX + stepY) / 2;
  return extractComponents(scores, size, PIXEL_THRESHOLD)
    .filter(
      ({ meanValue, pixelCount }) => meanValue >= MIN_MEAN_SCORE && pixelCount >= MIN_PIXEL_COUNT,
    )
    .map((component) => {
      const outline = component.outline.map(({ x, y }) =>
        toImagePoint(region, { x: x * stepX, y: y * stepY }),
      );
      const axis = Math.atan2(Math.sin(component.axis) * stepY, Math.cos(component.axis) * stepX);
      return { outline, pixelSize, box: fitLineBox(outline, pixelSize, region.angle + axis) };
    });
}

export function isElongated(box: OrientedBox): boolean {
  return box.width >= MIN_ELONGATED_ASPECT_RATIO * box.height;
}

/** Returns a box that points in the reading direction, or null for a line across the page. */
export function alignDetection(
  { outline, pixelSize, box }: Detection,
  pageAngle: number,
): OrientedBox | null {
  if (!isElongated(box)) return fitLineBox(outline, pixelSize, pageAngle);
  const deviation = getAxisDeviation(box.angle, pageAngle);
  return Math.abs(deviation) > MAX_LINE_DEVIATION ? null : { ...box, angle: pageAngle + deviation };
}
