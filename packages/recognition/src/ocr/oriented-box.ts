import type { Point, Rect, Size } from '@shipiao/documents';

/**
 * A rotated rectangle in image coordinates. It also defines local coordinates, with the origin at
 * its top left corner and the same unit.
 */
export interface OrientedBox extends Size {
  center: Point;
  /** Direction of the local x axis, in radians clockwise from the image's x axis. */
  angle: number;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the signed angle from `reference` to the undirected `axis`, within ±π/2. */
export function getAxisDeviation(axis: number, reference: number): number {
  const difference = axis - reference;
  return difference - Math.PI * Math.round(difference / Math.PI);
}

export function getImageBox({ width, height }: Size): OrientedBox {
  return { center: { x: width / 2, y: height / 2 }, width, height, angle: 0 };
}

export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function toImagePoint(frame: OrientedBox, { x, y }: Point): Point {
  const offset = rotatePoint({ x: x - frame.width / 2, y: y - frame.height / 2 }, frame.angle);
  return { x: frame.center.x + offset.x, y: frame.center.y + offset.y };
}

export function toLocalPoint(frame: OrientedBox, { x, y }: Point): Point {
  const offset = rotatePoint({ x: x - frame.center.x, y: y - frame.center.y }, -frame.angle);
  return { x: offset.x + frame.width / 2, y: offset.y + frame.height / 2 };
}

export function toImageBox(frame: OrientedBox, { x, y, width, height }: Rect): OrientedBox {
  const center = toImagePoint(frame, { x: x + width / 2, y: y + height / 2 });
  return { center, width, height, angle: frame.angle };
}

/** Keeps the center and size of `box` and drops its slope, so a line keeps its true height. */
export function toLocalRect(frame: OrientedBox, { center, width, height }: OrientedBox): Rect {
  const { x, y } = toLocalPoint(frame, center);
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function getCorners(box: OrientedBox): Point[] {
  return [
    { x: 0, y: 0 },
    { x: box.width, y: 0 },
    { x: box.width, y: box.height },
    { x: 0, y: box.height },
  ].map((corner) => toImagePoint(box, corner));
}

/** Returns the smallest box with the given angle that contains `points`. */
export function fitBox(points: readonly Point[], angle: number): OrientedBox {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x * cos + y * sin);
    right = Math.max(right, x * cos + y * sin);
    top = Math.min(top, y * cos - x * sin);
    bottom = Math.max(bottom, y * cos - x * sin);
  }
  const center = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { center, width: right - left, height: bottom - top, angle };
}

export function padBox(box: OrientedBox, padding: number): OrientedBox {
  return { ...box, width: box.width + 2 * padding, height: box.height + 2 * padding };
}

/** Returns the gaps to a nearly parallel box along the axes of `box`. An overlap is negative. */
export function measureGaps(box: OrientedBox, other: Omit<OrientedBox, 'angle'>): Point {
  const { x, y } = toLocalPoint(box, other.center);
  return {
    x: Math.abs(x - box.width / 2) - (box.width + other.width) / 2,
    y: Math.abs(y - box.height / 2) - (box.height + other.height) / 2,
  };
}

/** Returns the distance from `point` to the edge of `box`; negative inside the box. */
export function measurePointDistance(box: OrientedBox, point: Point): number {
  const { x, y } = measureGaps(box, { center: point, width: 0, height: 0 });
  return Math.max(x, y);
}
