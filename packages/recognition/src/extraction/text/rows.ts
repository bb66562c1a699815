import { getCenterX, getCenterY, getRight } from '../rects';

import type { TextLine } from '../../page-content';
import type { Rect } from '@shipiao/documents';

// Distances are multiples of the text height.
const WORD_GAP = 0.3;
const CELL_GAP = 0.9;
const MAX_ROW_OFFSET = 0.45;
const MAX_HEIGHT_RATIO = 2.4;
// Detected boxes are padded, so adjacent OCR lines overlap more than adjacent PDF runs.
const MAX_OCR_OVERLAP = 0.9;
const MAX_EXACT_OVERLAP = 0.35;

const HAN_PATTERN = /\p{Script=Han}/u;
const LETTER_SPACING_PATTERN = / {4,}/g;

export interface RowCharacter {
  /** NFKC-normalized. May hold several code units, as "No" does for "№". */
  text: string;
  printedText: string;
  box: Rect;
  confidence: number;
  /** What precedes the character: a tab for a wide gap, a space for a narrow one. */
  separator: '' | ' ' | '\t';
}

/** Characters that are never assigned to different rows. */
type Run = RowCharacter[];

function getSeparator(
  previous: RowCharacter,
  next: RowCharacter,
  hasExplicitBreak: boolean,
): RowCharacter['separator'] {
  const gap =
    (next.box.x - getRight(previous.box)) / Math.min(previous.box.height, next.box.height);
  if (gap > CELL_GAP) return '\t';
  if (HAN_PATTERN.test(previous.text) || HAN_PATTERN.test(next.text)) return '';
  return hasExplicitBreak || gap > WORD_GAP ? ' ' : '';
}

/**
 * Exact text is split at gaps, because a form prints "年  月  日" as one line and the digits between
 * those characters as others. OCR character positions are too coarse to measure gaps.
 */
function splitIntoRuns(line: TextLine, isExact: boolean): Run[] {
  const runs: Run[] = [];
  let followsSpace = false;
  for (const { text, left, right, confidence } of line.characters) {
    if (text.trim() === '') {
      followsSpace = true;
      continue;
    }
    const character: RowCharacter = {
      text: text.normalize('NFKC').trim(),
      printedText: text,
      box: { x: left, y: line.box.y, width: right - left, height: line.box.height },
      confidence,
      separator: followsSpace ? ' ' : '',
    };
    const run = runs.at(-1);
    const previous = run?.at(-1);
    const followsGap = previous && left - getRight(previous.box) > WORD_GAP * line.box.height;
    if (!run || !previous || (isExact && (followsSpace || followsGap))) {
      runs.push([character]);
    } else {
      run.push({
        ...character,
        separator: followsSpace ? getSeparator(previous, character, true) : '',
      });
    }
    followsSpace = false;
  }
  return runs;
}

/** Returns the vertical offset of `next` from `previous`, or Infinity if it cannot follow it. */
function getRowOffset(previous: Rect, next: Rect, isExact: boolean): number {
  const minHeight = Math.min(previous.height, next.height);
  const maxHeight = Math.max(previous.height, next.height);
  const offset = Math.abs(getCenterY(previous) - getCenterY(next)) / ((minHeight + maxHeight) / 2);
  const overlap = (getRight(previous) - next.x) / minHeight;
  const canFollow =
    offset <= MAX_ROW_OFFSET &&
    maxHeight / minHeight <= MAX_HEIGHT_RATIO &&
    overlap <= (isExact ? MAX_EXACT_OVERLAP : MAX_OCR_OVERLAP) &&
    getCenterX(next) > previous.x;
  return canFollow ? offset : Infinity;
}

function findRowToContinue(rows: Run[], next: Rect, isExact: boolean): Run | undefined {
  let closestRow: Run | undefined;
  let closestOffset = Infinity;
  for (const row of rows) {
    const previous = row.at(-1);
    const offset = previous ? getRowOffset(previous.box, next, isExact) : Infinity;
    if (offset < closestOffset) {
      closestRow = row;
      closestOffset = offset;
    }
  }
  return closestRow;
}

/** Joins letter-spaced text such as "9 1 3 3 0", which would otherwise be a word per character. */
function removeLetterSpacing(row: RowCharacter[]): RowCharacter[] {
  const separators = row.map(({ separator }) => separator || '.').join('');
  const joinedSeparators = separators.replace(LETTER_SPACING_PATTERN, (spaces) =>
    '.'.repeat(spaces.length),
  );
  return row.map((character, index) =>
    joinedSeparators[index] === separators[index] ? character : { ...character, separator: '' },
  );
}

/**
 * Joins lines into rows by position, whatever their drawing order. Each run is compared with the
 * end of a row, so a row follows a curved or skewed page. Rows are sorted from top to bottom.
 */
export function groupIntoRows(lines: readonly TextLine[], isExact: boolean): RowCharacter[][] {
  const runs = lines
    .flatMap((line) => splitIntoRuns(line, isExact))
    .sort((first, second) => (first[0]?.box.x ?? 0) - (second[0]?.box.x ?? 0));
  const rows: Run[] = [];
  for (const [first, ...rest] of runs) {
    if (!first) continue;
    const row = findRowToContinue(rows, first.box, isExact);
    const previous = row?.at(-1);
    if (row && previous) {
      const separator = getSeparator(previous, first, !isExact || first.separator !== '');
      row.push({ ...first, separator }, ...rest);
    } else {
      rows.push([{ ...first, separator: '' }, ...rest]);
    }
  }
  return rows
    .map(removeLetterSpacing)
    .sort((first, second) => (first[0]?.box.y ?? 0) - (second[0]?.box.y ?? 0));
}
