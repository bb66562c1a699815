import { parseNumber, splitTokens } from './attributes';

import type { OfdCharacter } from './model';
import type { Point } from '../geometry';
import type { XmlElement } from '../xml';

const HALF_WIDTH_EM = 0.5;
const MONOSPACED_WIDTH_EM = 0.6;
/** A longer step includes a gap and is not the character's width. */
const MAX_ADVANCE_EM = 1.25;

interface FontMetrics {
  emWidth: number;
  isMonospaced: boolean;
}

export function isLatin1(character: string): boolean {
  return character <= '\u00ff';
}

function getDefaultAdvance(character: string, { emWidth, isMonospaced }: FontMetrics): number {
  if (!isLatin1(character)) return emWidth;
  return emWidth * (isMonospaced ? MONOSPACED_WIDTH_EM : HALF_WIDTH_EM);
}

/** Expands DeltaX or DeltaY, in which "g 3 1.5" means three steps of 1.5, to `maxCount` steps. */
function expandDeltas(text: string | null, maxCount: number): number[] {
  const tokens = splitTokens(text).values();
  const deltas: number[] = [];
  for (const token of tokens) {
    const isRepeat = token === 'g';
    const repeatCount = isRepeat ? (parseNumber(tokens.next().value) ?? 0) : 1;
    const delta = parseNumber(isRepeat ? tokens.next().value : token) ?? 0;
    const endCount = Math.min(deltas.length + repeatCount, maxCount);
    while (deltas.length < endCount) deltas.push(delta);
  }
  return deltas;
}

/** Spaces take a step each, but the line breaks and indentation of pretty-printed XML do not. */
function readCodePoints(textCode: XmlElement): string[] {
  const text = (textCode.textContent ?? '')
    .replace(/\n\s*/g, '')
    .replace(/\\([0-9A-F]{4})/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  return [...text];
}

function layoutTextCode(textCode: XmlElement, origin: Point, font: FontMetrics): OfdCharacter[] {
  const codePoints = readCodePoints(textCode);
  const deltasX = expandDeltas(textCode.getAttribute('DeltaX'), codePoints.length);
  const deltasY = expandDeltas(textCode.getAttribute('DeltaY'), codePoints.length);
  let { x, y } = origin;
  return codePoints.map((text, index) => {
    const defaultAdvance = getDefaultAdvance(text, font);
    const deltaY = deltasY[index] ?? 0;
    const deltaX = deltasX[index] ?? (deltaY === 0 ? defaultAdvance : 0);
    const isAdvance = deltaX > 0 && deltaX <= font.emWidth * MAX_ADVANCE_EM;
    const character = { text, x, y, advance: isAdvance ? deltaX : defaultAdvance };
    x += deltaX;
    y += deltaY;
    return character;
  });
}

/** Positions the characters of a TextObject. A TextCode without X or Y reuses the previous one. */
export function layoutCharacters(textCodes: XmlElement[], font: FontMetrics): OfdCharacter[] {
  const origin = { x: 0, y: 0 };
  return textCodes.flatMap((textCode) => {
    origin.x = parseNumber(textCode.getAttribute('X')) ?? origin.x;
    origin.y = parseNumber(textCode.getAttribute('Y')) ?? origin.y;
    return layoutTextCode(textCode, origin, font);
  });
}
