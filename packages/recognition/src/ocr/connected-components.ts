import type { Point, Size } from '@shipiao/documents';

interface Component {
  /** The end pixels of each horizontal run, which include the convex hull. */
  outline: Point[];
  pixelCount: number;
  meanValue: number;
  /** Direction of the principal axis, within ±π/2. */
  axis: number;
}

interface Run {
  row: number;
  start: number;
  /** Inclusive. */
  end: number;
}

function computePrincipalAxis(runs: readonly Run[], pixelCount: number): number {
  let [sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0];
  for (const { row, start, end } of runs) {
    const length = end - start + 1;
    const middle = (start + end) / 2;
    sumX += length * middle;
    sumY += length * row;
    sumXX += length * (middle ** 2 + (length ** 2 - 1) / 12);
    sumYY += length * row ** 2;
    sumXY += length * middle * row;
  }
  const covariance = sumXY - (sumX * sumY) / pixelCount;
  const varianceDifference = sumXX - sumYY - (sumX ** 2 - sumY ** 2) / pixelCount;
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

/** Flood-fills the component at `seedIndex`, setting its values to zero. */
function extractComponent(
  values: Float32Array,
  { width, height }: Size,
  threshold: number,
  seedIndex: number,
): Component {
  const isSet = (index: number): boolean => (values[index] ?? 0) > threshold;
  const runs: Run[] = [];
  const pendingIndexes = [seedIndex];
  let valueSum = 0;
  let pixelCount = 0;
  for (let seed = pendingIndexes.pop(); seed !== undefined; seed = pendingIndexes.pop()) {
    if (!isSet(seed)) continue;
    const row = Math.floor(seed / width);
    const rowStart = row * width;
    let start = seed;
    while (start > rowStart && isSet(start - 1)) start--;
    let index = start;
    for (; index < rowStart + width && isSet(index); index++) {
      valueSum += values[index] ?? 0;
      values[index] = 0;
      if (row > 0 && isSet(index - width)) pendingIndexes.push(index - width);
      if (row < height - 1 && isSet(index + width)) pendingIndexes.push(index + width);
    }
    pixelCount += index - start;
    runs.push({ row, start: start - rowStart, end: index - 1 - rowStart });
  }
  return {
    outline: runs.flatMap(({ row, start, end }) => [
      { x: start + 0.5, y: row + 0.5 },
      { x: end + 0.5, y: row + 0.5 },
    ]),
    pixelCount,
    meanValue: valueSum / pixelCount,
    axis: computePrincipalAxis(runs, pixelCount),
  };
}

/** Returns the 4-connected components of the values above `threshold`. Overwrites `values`. */
export function extractComponents(
  values: Float32Array,
  size: Size,
  threshold: number,
): Component[] {
  const components: Component[] = [];
  for (let index = 0; index < values.length; index++) {
    if ((values[index] ?? 0) > threshold) {
      components.push(extractComponent(values, size, threshold, index));
    }
  }
  return components;
}
