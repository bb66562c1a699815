import {
  createPageRotationMatrix,
  transformRect,
  type Glyph,
  type PageText,
  type Rect,
} from '@shipiao/documents';

import { convertRadicalToIdeograph } from './radicals';
import { getRight } from '../extraction/toolkit';

import type { PageContent, TextLine } from '../page-content';

const RIGHT_ANGLES = [0, 90, 180, 270];
const MIN_INVOICE_GLYPH_COUNT = 100;
/** Several times the text of the densest invoice. Bounds the time spent on one page. */
const MAX_GLYPH_COUNT = 10_000;

// Distances are multiples of the font size.
const POSITION_TOLERANCE = 0.12;
const MAX_GLYPH_GAP = 0.5;

/** Returns the angle of most text, and any other angle with enough text for an invoice. */
function findTextAngles(glyphs: Glyph[]): number[] {
  const countGlyphs = (angle: number): number =>
    glyphs.filter((glyph) => glyph.angleDegrees === angle).length;
  return RIGHT_ANGLES.map((angle) => ({ angle, count: countGlyphs(angle) }))
    .sort((first, second) => second.count - first.count)
    .filter(({ count }, rank) => rank === 0 || count >= MIN_INVOICE_GLYPH_COUNT)
    .map(({ angle }) => angle);
}

function isWithinTolerance(first: number, second: number, fontSize: number): boolean {
  return Math.abs(first - second) <= POSITION_TOLERANCE * fontSize;
}

/** Some writers simulate bold type by drawing text several times with a small offset. */
function removeOverprints(glyphs: Glyph[]): Glyph[] {
  const boxesByText = new Map<string, Rect[]>();
  return glyphs.filter(({ text, box }) => {
    const boxes = boxesByText.get(text) ?? [];
    const isOverprint = boxes.some(
      ({ x, y }) =>
        isWithinTolerance(x, box.x, box.height) && isWithinTolerance(y, box.y, box.height),
    );
    boxes.push(box);
    boxesByText.set(text, boxes);
    return !isOverprint;
  });
}

function continuesLine(lineBox: Rect, glyphBox: Rect): boolean {
  const fontSize = lineBox.height;
  return (
    isWithinTolerance(lineBox.y, glyphBox.y, fontSize) &&
    isWithinTolerance(lineBox.height, glyphBox.height, fontSize) &&
    Math.abs(glyphBox.x - getRight(lineBox)) <= MAX_GLYPH_GAP * fontSize
  );
}

/** Joins glyphs that are drawn one after another. Extraction joins the lines by position. */
function groupIntoLines(glyphs: Glyph[]): TextLine[] {
  const lines: TextLine[] = [];
  for (const { text, box } of glyphs) {
    const character = { text, left: box.x, right: getRight(box), confidence: 1 };
    const line = lines.at(-1);
    if (line && continuesLine(line.box, box)) {
      line.text += text;
      line.characters.push(character);
      line.box.width = character.right - line.box.x;
    } else if (text.trim() !== '') {
      lines.push({ text, box: { ...box }, confidence: 1, characters: [character] });
    }
  }
  return lines;
}

interface UprightPage {
  content: PageContent;
  /** The clockwise rotation that was applied to the page. */
  rotationDegrees: number;
}

function createUprightPage(page: PageText, textAngle: number): UprightPage {
  const rotationDegrees = (360 - textAngle) % 360;
  const matrix = createPageRotationMatrix(page, rotationDegrees);
  const uprightGlyphs = page.glyphs
    .filter((glyph) => glyph.angleDegrees === textAngle && glyph.box.height > 0)
    .map((glyph) => ({
      ...glyph,
      text: convertRadicalToIdeograph(glyph.text),
      box: transformRect(glyph.box, matrix),
    }));

  const { width, height } = transformRect({ ...page, x: 0, y: 0 }, matrix);
  const lines = groupIntoLines(removeOverprints(uprightGlyphs));
  return { content: { width, height, lines, qrPayloads: [] }, rotationDegrees };
}

/** Returns an upright view per text direction. Slanted seals and sideways margin notes are dropped. */
export function createUprightPages(page: PageText): UprightPage[] {
  const glyphs = page.glyphs.slice(0, MAX_GLYPH_COUNT);
  return findTextAngles(glyphs).map((angle) => createUprightPage({ ...page, glyphs }, angle));
}
