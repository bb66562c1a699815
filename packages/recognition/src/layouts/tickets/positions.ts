import { getCenterX, getCenterY, getRight } from '../../extraction/toolkit';

import type { Rect } from '@shipiao/documents';

/** Returns how far `box` is below `anchor`, in heights of `anchor`. Negative if it is above. */
export function getRowOffset(box: Rect, anchor: Rect): number {
  return (getCenterY(box) - getCenterY(anchor)) / anchor.height;
}

export function isWithinRows(box: Rect, anchor: Rect, [min, max]: [number, number]): boolean {
  const rowOffset = getRowOffset(box, anchor);
  return rowOffset >= min && rowOffset <= max;
}

/** Returns true if `box` is in a lower row than `anchor`. Either may be a region of several rows. */
export function isBelow(box: Rect, anchor: Rect): boolean {
  return getCenterY(box) - getCenterY(anchor) > Math.min(box.height, anchor.height) / 2;
}

export function overlapsHorizontally(first: Rect, second: Rect): boolean {
  return first.x < getRight(second) && second.x < getRight(first);
}

export function getCenterDistance(first: Rect, second: Rect): number {
  return Math.hypot(getCenterX(first) - getCenterX(second), getCenterY(first) - getCenterY(second));
}

/** Returns the item that is vertically closest to `anchor`. */
export function findNearestRow<Item extends { box: Rect }>(
  items: readonly Item[],
  anchor: Rect,
): Item | undefined {
  const getDistance = ({ box }: Item): number => Math.abs(getRowOffset(box, anchor));
  return items.toSorted((first, second) => getDistance(first) - getDistance(second))[0];
}
