import type { Size } from '@shipiao/documents';

/** The input format of all three models: blue, green and red planes with values in [-1, 1]. */
export interface PlanarImage extends Size {
  data: Float32Array;
}

export const CHANNEL_COUNT = 3;
export const PLANE_INDEXES = { blue: 0, green: 1, red: 2 };

export function getPlane({ data, width, height }: PlanarImage, planeIndex: number): Float32Array {
  return data.subarray(planeIndex * width * height, (planeIndex + 1) * width * height);
}

export function getGrayValue({ data, width, height }: PlanarImage, pixelIndex: number): number {
  const planeSize = width * height;
  const blue = data[pixelIndex] ?? 0;
  const green = data[planeSize + pixelIndex] ?? 0;
  const red = data[2 * planeSize + pixelIndex] ?? 0;
  return (blue + 2 * green + red) / 4;
}
