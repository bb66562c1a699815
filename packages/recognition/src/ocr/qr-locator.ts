import { extractComponents } from './connected-components';
import { fitBox, padBox, toImagePoint, toLocalRect, type OrientedBox } from './oriented-box';
import { CHANNEL_COUNT } from './planar-image';

import type { PageGeometry } from './region-reader';
import type { Point, RasterImage, Size } from '@shipiao/documents';

interface CellGrid extends Size {
  cellSize: number;
  values: Float32Array;
}

const CELLS_PER_LINE_HEIGHT = 2;
const MAX_CELL_COUNT = 20_000;
const SAMPLES_PER_AXIS = 5;
/** A QR code is at least this many cells wide, and every one of them is textured. */
const WINDOW_SIZE = 3;
const MIN_TEXTURE = 5;
const MIN_FRACTION_OF_PEAK = 0.4;
const MAX_CANDIDATE_COUNT = 2;
/** In line heights. A shorter box may be a strip of the QR code that was detected as text. */
const MIN_TEXT_WIDTH = 4;

/** Returns the smaller of the mean horizontal and vertical differences, so rules score zero. */
function measureTexture({ data, width, height }: RasterImage, center: Point, size: number): number {
  const step = Math.max(1, Math.round(size / SAMPLES_PER_AXIS));
  const extent = step * SAMPLES_PER_AXIS;
  const left = Math.round(center.x - extent / 2);
  const top = Math.round(center.y - extent / 2);
  if (left < 0 || top < 0 || left + extent >= width || top + extent >= height) return 0;
  let horizontalSum = 0;
  let verticalSum = 0;
  for (let y = top; y < top + extent; y += step) {
    for (let x = left; x < left + extent; x += step) {
      // The red channel shows black and blue ink but not stamps.
      const index = (y * width + x) * CHANNEL_COUNT;
      const value = data[index] ?? 0;
      horizontalSum += Math.abs(value - (data[index + step * CHANNEL_COUNT] ?? 0));
      verticalSum += Math.abs(value - (data[index + step * width * CHANNEL_COUNT] ?? 0));
    }
  }
  return Math.min(horizontalSum, verticalSum) / SAMPLES_PER_AXIS ** 2;
}

function createTextureGrid(
  image: RasterImage,
  { frame, lineHeight, isInArea }: PageGeometry,
): CellGrid {
  const minCellSize = Math.sqrt((frame.width * frame.height) / MAX_CELL_COUNT);
  const cellSize = Math.max(lineHeight / CELLS_PER_LINE_HEIGHT, minCellSize);
  const width = Math.ceil(frame.width / cellSize);
  const height = Math.ceil(frame.height / cellSize);
  const values = new Float32Array(width * height).map((_, index) => {
    const x = ((index % width) + 0.5) * cellSize;
    const y = (Math.floor(index / width) + 0.5) * cellSize;
    const center = toImagePoint(frame, { x, y });
    return isInArea(center) ? measureTexture(image, center, cellSize) : 0;
  });
  return { cellSize, width, height, values };
}

/** Clears the cells along the middle of each line, so that no window fits into a paragraph. */
function clearTextCells(grid: CellGrid, { frame, lineBoxes, lineHeight }: PageGeometry): void {
  const toColumn = (x: number): number =>
    Math.min(Math.max(Math.round(x / grid.cellSize), 0), grid.width);
  for (const lineBox of lineBoxes) {
    if (lineBox.width < MIN_TEXT_WIDTH * lineHeight) continue;
    const { x, y, width, height } = toLocalRect(frame, lineBox);
    const rowStart = Math.max(Math.floor((y + height / 2) / grid.cellSize), 0) * grid.width;
    grid.values.fill(0, rowStart + toColumn(x), rowStart + toColumn(x + width));
  }
}

/** Returns the minimum of the window whose top left corner is each cell. */
function computeWindowMinimums({ values, width }: CellGrid): Float32Array {
  return values.map((value, index) => {
    let minimum = index % width > width - WINDOW_SIZE ? 0 : value;
    for (let cell = 1; cell < WINDOW_SIZE ** 2; cell++) {
      const offset = Math.floor(cell / WINDOW_SIZE) * width + (cell % WINDOW_SIZE);
      minimum = Math.min(minimum, values[index + offset] ?? 0);
    }
    return minimum;
  });
}

/**
 * Returns the densely textured areas outside the text, the most probable QR code first. Decoding
 * such a crop is several times faster than searching the photo, and can use its full resolution.
 */
export function locateQrCodes(image: RasterImage, geometry: PageGeometry): OrientedBox[] {
  const grid = createTextureGrid(image, geometry);
  clearTextCells(grid, geometry);
  const scores = computeWindowMinimums(grid);
  const peak = scores.reduce((maximum, score) => Math.max(maximum, score), 0);
  const { frame } = geometry;
  const { cellSize } = grid;
  const toWindowCenter = ({ x, y }: Point): Point =>
    toImagePoint(frame, {
      x: (x + (WINDOW_SIZE - 1) / 2) * cellSize,
      y: (y + (WINDOW_SIZE - 1) / 2) * cellSize,
    });
  return extractComponents(scores, grid, Math.max(MIN_TEXTURE, MIN_FRACTION_OF_PEAK * peak))
    .sort(
      (first, second) => second.pixelCount * second.meanValue - first.pixelCount * first.meanValue,
    )
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ outline }) =>
      padBox(fitBox(outline.map(toWindowCenter), frame.angle), (WINDOW_SIZE * cellSize) / 2),
    );
}
