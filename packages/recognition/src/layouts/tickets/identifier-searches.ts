import {
  createSearchLine,
  createSearchRegion,
  findCandidates,
  findLabels,
  requireConfirmation,
  type Candidate,
  type TextPage,
  type ValueFormat,
} from '../../extraction/toolkit';

import type { Rect } from '@shipiao/documents';

/** A search must not return a phone or license number that was already rejected for its position. */
function excludeKnownValues(page: TextPage, format: ValueFormat<string>): ValueFormat<string> {
  const knownValues = findCandidates(page, format).map(({ value }) => value);
  return {
    ...format,
    parse: (match) => {
      const value = format.parse(match);
      return knownValues.includes(value) ? null : value;
    },
  };
}

/** Searches beside and under each match of `label`. */
export function createLabelSearches(
  page: TextPage,
  label: RegExp,
  format: ValueFormat<string>,
): Candidate<string>[] {
  return findLabels(page, label).map(({ box: { x, y, height } }) => {
    const region = { x, y: y - height / 2, width: 13 * height, height: 3 * height };
    return createSearchRegion(page, region, excludeKnownValues(page, format));
  });
}

/** Searches the row above (-1) or under (1) the box of the other identifier, and then two rows. */
export function createAdjacentSearches(
  page: TextPage,
  { x, y, height }: Rect,
  direction: -1 | 1,
  format: ValueFormat<string>,
): Candidate<string>[] {
  const line = { x: x - height, y: y + direction * height, width: 10 * height, height };
  const top = y + (1.5 * direction - 1) * height;
  const region = { x: x - 4 * height, y: top, width: 15 * height, height: 3 * height };
  const newValueFormat = excludeKnownValues(page, format);
  return requireConfirmation(() => [
    createSearchLine(page, line, newValueFormat),
    createSearchRegion(page, region, newValueFormat),
  ])(page);
}
