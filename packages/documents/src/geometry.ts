export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle. The origin is at the top left and y increases downwards. */
export interface Rect extends Point, Size {}

/** The affine transform (x, y) → (a·x + c·y + e, b·x + d·y + f), as in PDF and OFD. */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

export const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1, 0, 0];

export const POINTS_PER_INCH = 72;
export const POINTS_PER_MILLIMETER = POINTS_PER_INCH / 25.4;

/** Returns the transform that applies `first`, then `second`. */
export function multiplyMatrices(first: Matrix, second: Matrix): Matrix {
  const [a, b, c, d, e, f] = first;
  const [a2, b2, c2, d2, e2, f2] = second;
  return [
    a * a2 + b * c2,
    a * b2 + b * d2,
    c * a2 + d * c2,
    c * b2 + d * d2,
    e * a2 + f * c2 + e2,
    e * b2 + f * d2 + f2,
  ];
}

/** Returns the bounding box of `rect` after `matrix`. */
export function transformRect(rect: Rect, [a, b, c, d, e, f]: Matrix): Rect {
  const { x, y, width, height } = rect;
  return {
    x: a * x + c * y + e + Math.min(0, a * width) + Math.min(0, c * height),
    y: b * x + d * y + f + Math.min(0, b * width) + Math.min(0, d * height),
    width: Math.abs(a * width) + Math.abs(c * height),
    height: Math.abs(b * width) + Math.abs(d * height),
  };
}

/** Maps a page of `size` onto the same page rotated clockwise by a multiple of 90 degrees. */
export function createPageRotationMatrix({ width, height }: Size, degrees: number): Matrix {
  switch (degrees) {
    case 90:
      return [0, 1, -1, 0, height, 0];
    case 180:
      return [-1, 0, 0, -1, width, height];
    case 270:
      return [0, -1, 1, 0, 0, width];
    default:
      return IDENTITY_MATRIX;
  }
}

/** Expresses the part of `rect` that lies inside `container` as fractions of `container`. */
export function convertToFractions(rect: Rect, container: Rect): Rect {
  const clampFraction = (fraction: number): number => Math.min(Math.max(fraction, 0), 1);
  const x = clampFraction((rect.x - container.x) / container.width);
  const y = clampFraction((rect.y - container.y) / container.height);
  const right = clampFraction((rect.x + rect.width - container.x) / container.width);
  const bottom = clampFraction((rect.y + rect.height - container.y) / container.height);
  return { x, y, width: right - x, height: bottom - y };
}
