import type { Matrix, Point, Size } from '../geometry';

// The drawable content of an OFD (GB/T 33190). Lengths are millimeters from the top left.

export interface Paint {
  rgb: [red: number, green: number, blue: number];
  opacity: number;
}

/** `x` and `y` locate the left end of the character's baseline. */
export interface OfdCharacter extends Point {
  text: string;
  advance: number;
}

export interface OfdText {
  type: 'text';
  /** Maps object coordinates to the page. */
  matrix: Matrix;
  id: string | null;
  fontSize: number;
  isMonospaced: boolean;
  fill: Paint;
  characters: OfdCharacter[];
}

export interface OfdPath {
  type: 'path';
  matrix: Matrix;
  svgPath: string;
  lineWidth: number;
  dashPattern: number[];
  fillRule: 'nonzero' | 'evenodd';
  stroke: Paint | null;
  fill: Paint | null;
}

export interface OfdImage {
  type: 'image';
  /** Maps the unit square to the page. */
  matrix: Matrix;
  bytes: Uint8Array;
  opacity: number;
  /** Whether the content beneath shows through the white parts, as under a seal. */
  isOverprinted: boolean;
}

export type OfdObject = OfdText | OfdPath | OfdImage;

export interface OfdPage extends Size {
  /** In drawing order. */
  objects: OfdObject[];
}
