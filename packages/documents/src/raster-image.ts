/** Decoded pixels: row-major 8-bit RGB without alpha or row padding. */
export interface RasterImage {
  data: Uint8Array;
  width: number;
  height: number;
}
