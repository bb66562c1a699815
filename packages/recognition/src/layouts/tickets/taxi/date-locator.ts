import { createCellSearches, findInCell, findMeterValues, WEIGHTS } from './cell-search';
import { DATE_LABEL, predictCell } from './meter-grid';
import { createSearchRegion, type Candidate, type TextPage } from '../../../extraction/toolkit';
import { TICKET_DATE_FORMAT } from '../dot-matrix/date';
import { findCodeBox } from '../local-identifiers';

const DATE_ASPECT_RATIO = 8.5;

/** The last resort if not even the label was recognized: all values under the code. */
function createColumnSearch(page: TextPage): Candidate<string>[] {
  const codeBox = findCodeBox(page);
  if (!codeBox) return [];
  const { x, y, width, height } = codeBox;
  const region = {
    x: x - height,
    y: y + 3 * height,
    width: width + 3 * height,
    height: 20 * height,
  };
  return [{ ...createSearchRegion(page, region, TICKET_DATE_FORMAT), weight: WEIGHTS.obscured }];
}

/** A receipt has one date, so its shape identifies it even without a label. */
export function locateDate(page: TextPage): Candidate<string>[] {
  const candidates = findMeterValues(page, TICKET_DATE_FORMAT);
  const dates = candidates.filter(({ value }) => value !== null);
  const cell = predictCell(page, DATE_LABEL, DATE_ASPECT_RATIO);
  if (!cell) return dates.length > 0 ? dates : [...candidates, ...createColumnSearch(page)];

  const labeledDate = findInCell(dates, cell.box);
  if (labeledDate) return [labeledDate];
  const nearMiss = findInCell(candidates, cell.box);
  return [
    ...(nearMiss ? [nearMiss] : []),
    ...createCellSearches(page, cell, TICKET_DATE_FORMAT),
    ...dates.map((date) => ({ ...date, weight: WEIGHTS.possible })),
  ];
}
