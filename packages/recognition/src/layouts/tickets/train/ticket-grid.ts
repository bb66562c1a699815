// A train ticket has no labels, but all tickets share one size and arrangement. Regions are measured
// from the departure date, which also keeps the text of neighboring tickets out.
import {
  createRect,
  createSearchLine,
  createSearchRegion,
  DATE_FORMAT,
  findCandidates,
  findLabels,
  getCenterY,
  memoizeByPage,
  selectBest,
  type Candidate,
  type TextPage,
} from '../../../extraction/toolkit';
import { getCenterDistance } from '../positions';

import type { Rect } from '@shipiao/documents';

/** From the left edge and the center line of the date, in widths of the date. */
const REGIONS = {
  serial: { left: -0.3, top: -0.85, right: 1.35, bottom: -0.1 },
  origin: { left: -0.2, top: -0.52, right: 1.3, bottom: -0.1 },
  destination: { left: 1.5, top: -0.52, right: 3.2, bottom: -0.1 },
  // Until 2015 the stations were printed under the date.
  legacyOrigin: { left: -0.2, top: 0.12, right: 1.2, bottom: 0.48 },
  legacyDestination: { left: 1.5, top: 0.12, right: 3.2, bottom: 0.48 },
  price: { left: -0.3, top: 0.06, right: 1.1, bottom: 0.9 },
  passenger: { left: -0.3, top: 0.35, right: 2.4, bottom: 1.5 },
  footer: { left: -0.3, top: 0.8, right: 2.6, bottom: 1.9 },
};

export type TicketRegionName = keyof typeof REGIONS;

/** The date is printed to the left of the departure time, and is at most this many times as wide. */
const DATE_TO_TIME_WIDTH_RATIO = 2.2;

function createDateSearch(page: TextPage): Candidate<string> | undefined {
  const timeBox = findLabels(page, /\d\d:?\d\d开|(?<=日)\d\d:\d\d.?/)[0]?.box;
  if (!timeBox) return undefined;
  const width = DATE_TO_TIME_WIDTH_RATIO * timeBox.width;
  return createSearchLine(page, { ...timeBox, x: timeBox.x - width, width }, DATE_FORMAT);
}

export const findDeparture = memoizeByPage((page): Candidate<string> | undefined => {
  const dates = findCandidates(page, DATE_FORMAT).filter(({ text }) => /[年月日]/.test(text));
  const landmarks = findLabels(page, /\d开|¥\d|\d元|限乘/);
  const getLandmarkDistance = (box: Rect): number =>
    Math.min(page.width, ...landmarks.map((landmark) => getCenterDistance(box, landmark.box)));
  const date = selectBest(dates, getLandmarkDistance);
  // A near miss may be only a part of the date, which would shrink all regions.
  return date?.value ? date : (createDateSearch(page) ?? date);
});

/** If the whole departure row is illegible, it is searched for in the rows above the price. */
export function locateDeparture(page: TextPage): Candidate<string>[] {
  const departure = findDeparture(page);
  if (departure) return [departure];
  return findLabels(page, /¥\d/).map(({ box: { x, y, height } }) => {
    const region = {
      x: x - 4 * height,
      y: y - 3.5 * height,
      width: 15 * height,
      height: 4 * height,
    };
    return createSearchRegion(page, region, DATE_FORMAT);
  });
}

export function findTicketRegion(page: TextPage, name: TicketRegionName): Rect | null {
  const dateBox = findDeparture(page)?.box;
  if (!dateBox) return null;
  const { left, top, right, bottom } = REGIONS[name];
  return createRect({
    left: dateBox.x + left * dateBox.width,
    top: getCenterY(dateBox) + top * dateBox.width,
    right: dateBox.x + right * dateBox.width,
    bottom: getCenterY(dateBox) + bottom * dateBox.width,
  });
}
