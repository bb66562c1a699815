import { POINTS_PER_MILLIMETER, type Matrix, type Size } from '../geometry';

export const A4_SIZE: Size = {
  width: 210 * POINTS_PER_MILLIMETER,
  height: 297 * POINTS_PER_MILLIMETER,
};

const MARGIN = 10 * POINTS_PER_MILLIMETER;
export const PRINTABLE_WIDTH = A4_SIZE.width - 2 * MARGIN;

/** A source is printed sideways only if that makes it at least this much larger. */
const MIN_ROTATION_GAIN = 1.25;

/** One of `count` equal horizontal bands of a sheet, counted from the top. */
export interface Slot {
  index: number;
  count: number;
}

interface Placement {
  scale: number;
  /** Maps the source to the sheet. Both have their origin at the bottom left. */
  matrix: Matrix;
}

/** Centers a source of `size` points in `slot`. It is shrunk to fit but never enlarged. */
export function computePlacement({ width, height }: Size, slot: Slot): Placement {
  const slotHeight = A4_SIZE.height / slot.count;
  const printableHeight = slotHeight - 2 * MARGIN;
  const centerX = A4_SIZE.width / 2;
  const centerY = A4_SIZE.height - (slot.index + 0.5) * slotHeight;

  const uprightScale = Math.min(1, PRINTABLE_WIDTH / width, printableHeight / height);
  const rotatedScale = Math.min(1, PRINTABLE_WIDTH / height, printableHeight / width);
  const isRotated = rotatedScale >= uprightScale * MIN_ROTATION_GAIN;
  const scale = isRotated ? rotatedScale : uprightScale;
  const halfWidth = (width * scale) / 2;
  const halfHeight = (height * scale) / 2;
  return {
    scale,
    matrix: isRotated
      ? [0, scale, -scale, 0, centerX + halfHeight, centerY - halfWidth]
      : [scale, 0, 0, scale, centerX - halfWidth, centerY - halfHeight],
  };
}
