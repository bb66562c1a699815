import { applyFilters } from './image-filters';
import { sampleBox } from './image-sampler';
import { isLegible, recognizeBox } from './line-recognizer';
import { getAxisDeviation, measureGaps, toRadians, type OrientedBox } from './oriented-box';
import { isElongated, MAX_LINE_DEVIATION, type Detection } from './text-detector';

import type { OcrModels } from './models';
import type { TextLine } from '../page-content';
import type { RasterImage } from '@shipiao/documents';

const AXIS_TOLERANCE = toRadians(10);
/** A smaller skew is measurement noise; ignoring it keeps previews of scans unresampled. */
const MIN_SKEW = toRadians(0.3);
const CLASSIFIER_INPUT_SIZE = { width: 192, height: 48 };
const CLASSIFIED_LINE_COUNT = 7;
/** The classifier decides alone if its mean probability is at least this far from 0.5. */
const MIN_CLASSIFIER_MARGIN = 0.25;
/** Reached by three certain lines that agree, after which the rest are not classified. */
const DECISIVE_MARGIN_SUM = 1.45;
const RECOGNIZED_LINE_COUNT = 4;
const RECOGNIZED_ASPECT_RATIO = 5;
/** Fewer parallel lines are a marginal note or a stamp rather than another receipt. */
const MIN_ROTATED_LINE_COUNT = 4;

/** Returns the boxes whose axis is reliable, the largest first. */
function selectLines(detections: readonly Detection[]): OrientedBox[] {
  return detections
    .map(({ box }) => box)
    .filter(isElongated)
    .sort((first, second) => second.width * second.height - first.width * first.height);
}

function flipBox(box: OrientedBox): OrientedBox {
  return { ...box, angle: box.angle + Math.PI };
}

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
  for (const [index, line] of lines.entries()) {
    const input = sampleBox(image, limitAspectRatio(line, aspectRatio), CLASSIFIER_INPUT_SIZE);
    applyFilters(input, { normalizeContrast: true });
    const [, upsideDownProbability = 0] = await models.orientationClassifier.runInference(input);
    probabilitySum += upsideDownProbability;
    const mean = probabilitySum / (index + 1);
    if (Math.abs(mean - 0.5) * (index + 1) >= DECISIVE_MARGIN_SUM) return mean;
  }
  return probabilitySum / lines.length;
}

function recognizeSample(
  models: OcrModels,
  image: RasterImage,
  line: OrientedBox,
): Promise<TextLine> {
  const box = limitAspectRatio(line, RECOGNIZED_ASPECT_RATIO);
  return recognizeBox(models, image, box, box, { normalizeContrast: true, inputHeight: 32 });
}

async function measureLegibility(
  models: OcrModels,
  image: RasterImage,
  lines: readonly OrientedBox[],
): Promise<number> {
  let legibility = 0;
  for (const line of lines.slice(0, RECOGNIZED_LINE_COUNT)) {
    const { characters } = await recognizeSample(models, image, line);
    // Upside-down text yields fewer characters, each with a lower confidence.
    for (const { confidence } of characters) legibility += confidence ** 4;
  }
  return legibility;
}

/** Returns the reading direction of most of the text in radians, or null if there is no line. */
export async function findPageAngle(
  models: OcrModels,
  image: RasterImage,
  detections: readonly Detection[],
): Promise<number | null> {
  const lines = selectLines(detections);
  if (lines.length === 0) return null;
  const axis = findDominantAxis(lines);
  const largestLines = getParallelBoxes(lines, axis)
    .slice(0, CLASSIFIED_LINE_COUNT)
    .map((line) => ({ ...line, angle: axis + getAxisDeviation(line.angle, axis) }));

  const probability = await classifyUpsideDown(models, image, largestLines);
  const isUpsideDown =
    Math.abs(probability - 0.5) >= MIN_CLASSIFIER_MARGIN
      ? probability > 0.5
      : (await measureLegibility(models, image, largestLines.map(flipBox))) >
        (await measureLegibility(models, image, largestLines));
  return isUpsideDown ? axis + Math.PI : axis;
}

/** Leaves out isolated lines, such as the vertical labels and marginal notes of a form. */
function selectStackedLines(lines: readonly OrientedBox[]): OrientedBox[] {
  return lines.filter((line) =>
    getParallelBoxes(lines, line.angle).some((other) => {
      const gaps = measureGaps(line, other);
      return other !== line && gaps.x < -line.height && gaps.y < line.height;
    }),
  );
}

function isWithinAngle(line: OrientedBox, angle: number, tolerance: number): boolean {
  return Math.cos(line.angle - angle) >= Math.cos(tolerance);
}

function findLargestGroup(lines: readonly OrientedBox[]): OrientedBox[] {
  return lines
    .map(({ angle }) => lines.filter((line) => isWithinAngle(line, angle, AXIS_TOLERANCE)))
    .reduce((largest, group) => (group.length > largest.length ? group : largest), []);
}

/** Digits are legible upside down too, so only Chinese text confirms a direction. */
async function hasChineseText(
  models: OcrModels,
  image: RasterImage,
  lines: readonly OrientedBox[],
): Promise<boolean> {
  for (const line of lines.slice(0, CLASSIFIED_LINE_COUNT)) {
    const sample = await recognizeSample(models, image, line);
    if (isLegible(sample) && /\p{Script=Han}{3}/u.test(sample.text)) return true;
  }
  return false;
}

/** Returns the reading directions other than `pageAngle` that several of `detections` share. */
export async function findOtherAngles(
  models: OcrModels,
  image: RasterImage,
  detections: readonly Detection[],
  pageAngle: number,
): Promise<number[]> {
  const undirectedLines = selectStackedLines(selectLines(detections));
  if (undirectedLines.length < MIN_ROTATED_LINE_COUNT) return [];
  let lines: OrientedBox[] = [];
  for (const line of undirectedLines) {
    const isUpsideDown = (await classifyUpsideDown(models, image, [line])) > 0.5;
    lines.push(isUpsideDown ? flipBox(line) : line);
  }
  const otherAngles: number[] = [];
  let angle = pageAngle;
  for (;;) {
    lines = lines.filter((line) => !isWithinAngle(line, angle, MAX_LINE_DEVIATION));
    const group = findLargestGroup(lines);
    if (!group[0] || group.length < MIN_ROTATED_LINE_COUNT) return otherAngles;
    angle = group[0].angle;
    if (await hasChineseText(models, image, group)) otherAngles.push(angle);
  }
}
