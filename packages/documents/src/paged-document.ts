import { transformRect, type Matrix, type Rect, type Size } from './geometry';

import type { RasterImage } from './raster-image';

// Glyph boxes use one fixed em square because fonts report very different ascents.
const ASCENT_EM = 0.86;

export interface Glyph {
  text: string;
  /** The advance width by the font size, in points on the displayed page. */
  box: Rect;
  /** Clockwise angle of the baseline, from 0 to 359. */
  angleDegrees: number;
}

/** A page's size in points, and its characters in drawing order. */
export interface PageText extends Size {
  glyphs: Glyph[];
}

export interface NamedValue {
  name: string;
  value: string;
}

export interface PdfPage {
  bytes: Uint8Array;
  pageIndex: number;
}

/** An open PDF or OFD. */
export interface PagedDocument {
  pageCount: number;
  extractText(pageIndex: number): PageText;
  /** Draws the page, seals included, with its longer side `maxSide` pixels long. */
  renderPage(pageIndex: number, options: { maxSide: number }): Promise<RasterImage>;
  /** Returns a PDF that contains the page. */
  getPdfPage(pageIndex: number): Promise<PdfPage>;
  readAttachments(): Uint8Array[];
  /** Returns the custom data and tagged text of each document in an OFD. A PDF has none. */
  readMetadata(): NamedValue[][];
  close(): void;
}

/** `matrix` maps em units, with the origin on the baseline and y downwards, to the page. */
export function createGlyph(text: string, advanceEm: number, matrix: Matrix): Glyph {
  const [a, b] = matrix;
  return {
    text,
    box: transformRect({ x: 0, y: -ASCENT_EM, width: advanceEm, height: 1 }, matrix),
    angleDegrees: (Math.round((Math.atan2(b, a) * 180) / Math.PI) + 360) % 360,
  };
}
