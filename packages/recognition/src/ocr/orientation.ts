import { applyFilters } from './image-filters';
import { sampleBox } from './image-sampler';
import { recognizeBox } from './line-recognizer';
import { getAxisDeviation, toRadians, type OrientedBox } from './oriented-box';
import { isElongated } from './text-detector';

import type { OcrModels } from './models';
import type { RasterImage } from '@shipiao/documents';

const AXIS_TOLERANCE = toRadians(10);
/** A smaller skew is measurement noise; ignoring it keeps previews of scans unresampled. */
const MIN_SKEW = toRadians(0.3);
const CLASSIFIER_INPUT_SIZE = { width: 192, height: 48 };
const CLASSIFIED_LINE_COUNT = 7;
/** The classifier decides alone if its mean probability is at least this far from 0.5. */
const MIN_CLASSIFIER_MARGIN = 0.25;
const RECOGNIZED_LINE_COUNT = 4;
const RECOGNIZED_ASPECT_RATIO = 8;

function getParallelBoxes(boxes: readonly OrientedBox[], axis: number): OrientedBox[] {
  return boxes.filter((box) => Math.abs(getAxisDeviation(box.angle, axis)) <= AXIS_TOLERANCE);
}

function sumWidths(boxes: readonly OrientedBox[]): number {
  return boxes.reduce((sum, box) => sum + box.width, 0);
}

/** Returns the width-weighted mean axis of the largest group of parallel lines. */
function findDominantAxis(lines: readonly OrientedBox[]): number {
  let best = { axis: 0, totalWidth: 0 };
  for (const { angle } of lines) {
    const totalWidth = sumWidths(getParallelBoxes(lines, angle));
    if (totalWidth > best.totalWidth) best = { axis: angle, totalWidth };
  }
  const axis = getParallelBoxes(lines, best.axis).reduce(
    (mean, box) => mean + (getAxisDeviation(box.angle, best.axis) * box.width) / best.totalWidth,
    best.axis,
  );
  const nearestRightAngle = (Math.round(axis / (Math.PI / 2)) * Math.PI) / 2;
  return Math.abs(axis - nearestRightAngle) < MIN_SKEW ? nearestRightAngle : axis;
}

function limitAspectRatio(box: OrientedBox, aspectRatio: number): OrientedBox {
  return { ...box, width: Math.min(box.width, box.height * aspectRatio) };
}

async function classifyUpsideDown(
  models: OcrModels,
  image: RasterImage,
  lines: readonly OrientedBox[],
): Promise<number> {
  const aspectRatio = CLASSIFIER_INPUT_SIZE.width / CLASSIFIER_INPUT_SIZE.height;
  let probabilitySum = 0;
  for (const line of lines) {
    const input = sampleBox(image, limitAspectRatio(line, aspectRatio), CLASSIFIER_INPUT_SIZE);
    applyFilters(input, { normalizeContrast: true });
    const [, upsideDownProbability = 0] = await models.orientationClassifier.runInference(input);
    probabilitySum += upsideDownProbability;
  }
  return probabilitySum / lines.length;
}

async function measureLegibility(
  models: OcrModels,
  image: RasterImage,
  lines: readonly OrientedBox[],
  rotation: number,
): Promise<number> {
  let legibility = 0;
  for (const line of lines.slice(0, RECOGNIZED_LINE_COUNT)) {
    const box = limitAspectRatio(
      { ...line, angle: line.angle + rotation },
      RECOGNIZED_ASPECT_RATIO,
    );
    const { characters } = await recognizeBox(models, image, box, box, { normalizeContrast: true });
    // Upside-down text yields fewer characters, each with a lower confidence.
    for (const { confidence } of characters) legibility += confidence ** 4;
  }
  return legibility;
}

/** Returns the reading direction of most of the text in `boxes`, in radians clockwise. */
export async function findPageAngle(
  models: OcrModels,
  image: RasterImage,
  boxes: readonly OrientedBox[],
): Promise<number> {
  const lines = boxes.filter(isElongated);
  if (lines.length === 0) return 0;
  const axis = findDominantAxis(lines);
  const largestLines = getParallelBoxes(lines, axis)
    .sort((first, second) => second.width * second.height - first.width * first.height)
    .slice(0, CLASSIFIED_LINE_COUNT)
    .map((line) => ({ ...line, angle: axis + getAxisDeviation(line.angle, axis) }));

  const probability = await classifyUpsideDown(models, image, largestLines);
  const isUpsideDown =
    Math.abs(probability - 0.5) >= MIN_CLASSIFIER_MARGIN
      ? probability > 0.5
      : (await measureLegibility(models, image, largestLines, Math.PI)) >
        (await measureLegibility(models, image, largestLines, 0));
  return isUpsideDown ? axis + Math.PI : axis;
}
