import { createCellSearches, findInCell, findMeterValues, WEIGHTS } from './cell-search';
import { DATE_LABEL, predictCell } from './meter-grid';
import { TICKET_DATE_FORMAT } from '../dot-matrix/date';
import { locateInBody } from '../local-identifiers';

import type { Candidate, TextPage } from '../../../extraction/toolkit';

const DATE_ASPECT_RATIO = 8.5;

/** A receipt has one date, so its shape identifies it even without a label. */
export function locateDate(page: TextPage): Candidate<string>[] {
  const candidates = findMeterValues(page, TICKET_DATE_FORMAT);
  const dates = candidates.filter(({ value }) => value !== null);
  const cell = predictCell(page, DATE_LABEL, DATE_ASPECT_RATIO);
  if (dates.length > 0 && !cell) return dates;
  const labeledDate = cell && findInCell(dates, cell.box);
  if (labeledDate) return [labeledDate];

  const searches = [
    ...(cell ? createCellSearches(page, cell, TICKET_DATE_FORMAT) : []),
    ...(dates.length > 0 ? [] : locateInBody(TICKET_DATE_FORMAT)(page)),
  ];
  return [
    ...candidates.filter(({ value }) => value === null),
    ...searches.map((search) => ({ ...search, weight: WEIGHTS.obscured })),
    ...dates.map((date) => ({ ...date, weight: WEIGHTS.possible })),
  ];
}
