export { DocumentError } from './errors';
export { FONT_PATH } from './font';
export type { Point, Rect, Size } from './geometry';
export {
  convertToRasterImage,
  createImagePipeline,
  decodeImage,
  encodeJpeg,
  type RasterImage,
} from './raster-image';
