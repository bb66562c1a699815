import { IDENTITY_MATRIX, multiplyMatrices, type Matrix, type Rect } from '../geometry';

import type { XmlElement } from '../xml';

/** Larger values only come from damaged files, and would overflow PDF numbers when multiplied. */
const MAX_MAGNITUDE = 1e6;

export function isUsableNumber(value: number): boolean {
  return Math.abs(value) <= MAX_MAGNITUDE;
}

export function splitTokens(text: string | null): string[] {
  return text?.match(/[^\s,]+/g) ?? [];
}

/** Parses a decimal number, or a hexadecimal one such as "#9c". */
export function parseNumber(text: string | null | undefined): number | undefined {
  if (!text) return undefined;
  const value = Number(text.replace('#', '0x'));
  return isUsableNumber(value) ? value : undefined;
}

export function parseNumbers(text: string | null): number[] {
  return splitTokens(text).map((token) => parseNumber(token) ?? 0);
}

export function parseBox(text: string | null): Rect {
  const [x = 0, y = 0, width = 0, height = 0] = parseNumbers(text);
  return { x, y, width, height };
}

/** Maps an object's coordinates to its parent's: first the CTM, then the Boundary's offset. */
export function readObjectMatrix(element: XmlElement, defaultCtm = IDENTITY_MATRIX): Matrix {
  const { x, y } = parseBox(element.getAttribute('Boundary'));
  const [a, b = 0, c = 0, d = 1, e = 0, f = 0] = parseNumbers(element.getAttribute('CTM'));
  return multiplyMatrices(a === undefined ? defaultCtm : [a, b, c, d, e, f], [1, 0, 0, 1, x, y]);
}
