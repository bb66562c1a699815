import {
  containsCenter,
  createSearchLine,
  createSearchRegion,
  findCandidates,
  type Candidate,
  type TextPage,
  type ValueFormat,
} from '../../../extraction/toolkit';
import { discountUnfiltered } from '../dot-matrix/retries';
import { findCodeBox } from '../local-identifiers';
import { findNearestRow, getRowOffset, isWithinRows, overlapsHorizontally } from '../positions';

import type { MeterCell } from './meter-grid';
import type { Rect } from '@shipiao/documents';

// In cell heights.
const MAX_CELL_OFFSET = 0.6;
const USUAL_ROW_PITCH = 1.25;
const SEARCH_MARGINS = { calibrated: 0.7, uncalibrated: 2 };

/** `obscured` is for a value that the first pass missed, because it is faint or under a stamp. */
export const WEIGHTS = { likely: 0.99, obscured: 0.88, possible: 0.7, unlikely: 0.4 };

/** Returns the matches of `format` below the code. Above it is the end of the previous receipt. */
export function findMeterValues<Value>(
  page: TextPage,
  format: ValueFormat<Value>,
): Candidate<Value>[] {
  const codeBox = findCodeBox(page);
  const candidates = findCandidates(page, format).map(discountUnfiltered);
  const belowCode = candidates.filter(({ box }) => codeBox && getRowOffset(box, codeBox) > 1);
  // The only legible code may be the reprint on a stub under the values.
  return belowCode.some(({ value }) => value !== null) ? belowCode : candidates;
}

export function findInCell<Value>(
  candidates: Candidate<Value>[],
  cell: Rect,
): Candidate<Value> | undefined {
  const inCell = candidates.filter(
    ({ box }) =>
      overlapsHorizontally(box, cell) &&
      isWithinRows(box, cell, [-MAX_CELL_OFFSET, MAX_CELL_OFFSET]),
  );
  return findNearestRow(inCell, cell);
}

export function guessCellBelow({ x, y, width, height }: Rect, rowCount: number): MeterCell {
  const top = y + rowCount * USUAL_ROW_PITCH * height;
  const box = { x: x - height, y: top, width: width + 1.3 * height, height };
  return { box, isCalibrated: false };
}

/** Searches the cell itself, which needs no text detection, and then the rows around it. */
export function createCellSearches<Value>(
  page: TextPage,
  { box, isCalibrated }: MeterCell,
  format: ValueFormat<Value>,
): Candidate<Value>[] {
  const margin = SEARCH_MARGINS[isCalibrated ? 'calibrated' : 'uncalibrated'] * box.height;
  const region = {
    x: box.x,
    y: box.y - margin,
    width: box.width + margin,
    height: box.height + 2 * margin,
  };
  const weight = isCalibrated ? WEIGHTS.obscured : WEIGHTS.possible;
  const searches = [createSearchLine(page, box, format)];
  // A legible value of a neighboring row would be taken for the missing one.
  const hasLegibleNeighbor = findCandidates(page, format).some(
    (neighbor) => neighbor.value !== null && containsCenter(region, neighbor.box),
  );
  if (!hasLegibleNeighbor) searches.push(createSearchRegion(page, region, format));
  return searches.map((search) => ({ ...search, weight }));
}
