import { getDigitConfidence, type ValueFormat } from './formats/value-format';
import {
  containsCenter,
  createRect,
  getBottom,
  getBoundingRect,
  getCenterX,
  getCenterY,
  getRight,
} from './rects';
import { findLabels, findText, type TextMatch, type TextPage } from './text/text-page';

import type { Candidate, Locator } from './layout';
import type { Rect } from '@shipiao/documents';

// A value one row away from its label is as unlikely as one this many line heights to its right.
const ROW_OFFSET_COST = 8;
const SEARCH_REGION_WIDTH = 14;
const MAX_SINGLE_LINE_HEIGHT = 1.6;
const UNCONFIRMED_WEIGHT = 0.84;

function createCandidate<Value>(
  page: TextPage,
  match: TextMatch,
  format: ValueFormat<Value>,
): Candidate<Value> {
  return {
    value: format.parse(match),
    text: match.text,
    confidence: page.isExact ? 1 : (format.getConfidence ?? getDigitConfidence)(match),
    weight: 1,
    pageIndex: page.pageIndex,
    box: match.box,
    format,
  };
}

/** Creates a candidate without text: a line to recognize if the field is missing. */
export function createSearchLine<Value>(
  page: TextPage,
  box: Rect,
  format: ValueFormat<Value>,
): Candidate<Value> {
  const { pageIndex } = page;
  return { value: null, text: '', confidence: 0, weight: 1, pageIndex, box, format };
}

/** Creates a candidate without text: a region in which to detect lines if the field is missing. */
export function createSearchRegion<Value>(
  page: TextPage,
  region: Rect,
  format: ValueFormat<Value>,
): Candidate<Value> {
  const needsDetection = region.height > MAX_SINGLE_LINE_HEIGHT * page.lineHeight;
  return { ...createSearchLine(page, region, format), needsDetection };
}

/** Returns every match of `format` on the page, near misses included, from top to bottom. */
export function findCandidates<Value>(
  page: TextPage,
  format: ValueFormat<Value>,
): Candidate<Value>[] {
  return findText(page, format.pattern).map((match) => createCandidate(page, match, format));
}

/** Returns the candidate with the lowest cost, preferring parsed values to near misses. */
export function selectBest<Value>(
  candidates: Candidate<Value>[],
  getCost: (box: Rect) => number,
): Candidate<Value> | undefined {
  const sorted = candidates.toSorted((first, second) => getCost(first.box) - getCost(second.box));
  return sorted.find(({ value }) => value !== null) ?? sorted[0];
}

/** Joins the lines of a value that wraps inside its cell. Returns undefined if there are none. */
export function joinLines(lines: Candidate<string>[]): Candidate<string> | undefined {
  const sortedLines = lines.toSorted((first, second) => first.box.y - second.box.y);
  const [firstLine] = sortedLines;
  if (!firstLine || lines.length === 1) return firstLine;
  return {
    ...firstLine,
    isWrapped: true,
    value: sortedLines.map(({ value }) => value).join(''),
    confidence: Math.min(...lines.map(({ confidence }) => confidence)),
    box: getBoundingRect(lines.map(({ box }) => box)),
  };
}

export function locateAnywhere<Value>(format: ValueFormat<Value>): Locator<Value> {
  return (page) => findCandidates(page, format);
}

/** Locates every value whose center is inside the region. */
export function locateInRegion<Value>(
  findRegion: (page: TextPage) => Rect | null,
  format: ValueFormat<Value>,
): Locator<Value> {
  return (page) => {
    const region = findRegion(page);
    if (region === null) return [];
    const candidates = findCandidates(page, format).filter(({ box }) =>
      containsCenter(region, box),
    );
    return candidates.length > 0 ? candidates : [createSearchRegion(page, region, format)];
  };
}

/** Distances from a label, in label heights. */
interface LabelTolerance {
  maxRowOffset?: number;
  maxGap?: number;
}

/** Returns the nearest value to the right of `labelBox`, or the region in which it is expected. */
export function findValueAfter<Value>(
  page: TextPage,
  labelBox: Rect,
  format: ValueFormat<Value>,
  { maxRowOffset = 0.6, maxGap = 10 }: LabelTolerance = {},
): Candidate<Value> {
  const getGap = (box: Rect): number => (box.x - getRight(labelBox)) / labelBox.height;
  const getRowOffset = (box: Rect): number =>
    Math.abs(getCenterY(box) - getCenterY(labelBox)) / labelBox.height;
  const nearby = findCandidates(page, format).filter(
    ({ box }) => getGap(box) > -1 && getGap(box) <= maxGap && getRowOffset(box) <= maxRowOffset,
  );
  const region = createRect({
    left: getRight(labelBox),
    top: labelBox.y - maxRowOffset * labelBox.height,
    right: getRight(labelBox) + SEARCH_REGION_WIDTH * labelBox.height,
    bottom: getBottom(labelBox) + maxRowOffset * labelBox.height,
  });
  return (
    selectBest(nearby, (box) => getGap(box) + ROW_OFFSET_COST * getRowOffset(box)) ??
    createSearchRegion(page, region, format)
  );
}

export function locateAfterLabel<Value>(
  label: RegExp,
  format: ValueFormat<Value>,
  tolerance?: LabelTolerance,
): Locator<Value> {
  return (page) =>
    findLabels(page, label).map(({ box }) => findValueAfter(page, box, format, tolerance));
}

/** Locates the nearest value under each heading. Distances are in heading heights. */
export function locateBelowLabel<Value>(
  label: RegExp,
  format: ValueFormat<Value>,
  { maxGap = 2, maxColumnOffset = 1 } = {},
): Locator<Value> {
  return (page) =>
    findLabels(page, label).map(({ box: labelBox }) => {
      const column = createRect({
        left: labelBox.x - maxColumnOffset * labelBox.height,
        top: getBottom(labelBox),
        right: getRight(labelBox) + maxColumnOffset * labelBox.height,
        bottom: getBottom(labelBox) + (maxGap + 1) * labelBox.height,
      });
      const nearby = findCandidates(page, format).filter(
        ({ box }) =>
          getCenterY(box) > column.y &&
          getCenterY(box) < getBottom(column) &&
          box.x < getRight(column) &&
          getRight(box) > column.x,
      );
      const getDistance = (box: Rect): number =>
        Math.hypot(getCenterX(box) - getCenterX(labelBox), box.y - labelBox.y);
      return selectBest(nearby, getDistance) ?? createSearchRegion(page, column, format);
    });
}

/** Sets a boolean field if `pattern` occurs in a row without separators. */
export function locateFlag(pattern: RegExp): Locator<boolean> {
  const format: ValueFormat<boolean> = { pattern, parse: () => true, getConfidence: () => 1 };
  return (page) => findLabels(page, pattern).map((match) => createCandidate(page, match, format));
}

/** Uses the first locator that finds a value. If none does, returns all their near misses. */
export function locateFirst<Value>(...locators: Locator<Value>[]): Locator<Value> {
  return (page) => {
    const nearMisses: Candidate<Value>[] = [];
    for (const locate of locators) {
      const candidates = locate(page);
      if (candidates.some(({ value }) => value !== null)) return candidates;
      nearMisses.push(...candidates);
    }
    return nearMisses;
  };
}

/** Marks a locator as a guess: its candidates alone never exceed a confidence of `weight`. */
export function applyWeight<Value>(weight: number, locate: Locator<Value>): Locator<Value> {
  return (page) =>
    locate(page).map((candidate) => ({ ...candidate, weight: candidate.weight * weight }));
}

/** Keeps an OCR value below the confidence threshold unless a second source agrees with it. */
export function requireConfirmation<Value>(locate: Locator<Value>): Locator<Value> {
  return (page) => applyWeight(page.isExact ? 1 : UNCONFIRMED_WEIGHT, locate)(page);
}
