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

/**
 * Shrinks a source of `size` points to fit `slot`, but never enlarges it. It is aligned to the top
 * because offices cut or fold sheets in half.
 */
export function computePlacement({ width, height }: Size, slot: Slot): Placement {
  const slotHeight = A4_SIZE.height / slot.count;
  const printableHeight = slotHeight - 2 * MARGIN;
  const centerX = A4_SIZE.width / 2;
  const top = A4_SIZE.height - slot.index * slotHeight - MARGIN;

  const uprightScale = Math.min(1, PRINTABLE_WIDTH / width, printableHeight / height);
  const rotatedScale = Math.min(1, PRINTABLE_WIDTH / height, printableHeight / width);
  const isRotated = rotatedScale >= uprightScale * MIN_ROTATION_GAIN;
  const scale = isRotated ? rotatedScale : uprightScale;
  const scaledWidth = width * scale;
  const scaledHeight = height * scale;
  return {
    scale,
    matrix: isRotated
      ? [0, scale, -scale, 0, centerX + scaledHeight / 2, top - scaledWidth]
      : [scale, 0, 0, scale, centerX - scaledWidth / 2, top - scaledHeight],
  };
}
