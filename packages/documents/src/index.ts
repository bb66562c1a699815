export type { Rect } from './geometry';
export type { RasterImage } from './raster-image';
