import type {
  PageContent,
  RecognizedLine,
  RegionReader,
  TextCharacter,
  TextLine,
} from '../../packages/recognition/src/page-content';
import type { Rect } from '@shipiao/documents';

const LINE_HEIGHT = 20;
const ROW_PITCH = 24;
const COLUMN_WIDTH = 10;
const OCR_CONFIDENCE = 0.995;

interface LineOptions {
  /** In half-width characters. */
  column: number;
  /** May be fractional, for a value that drifts from its label. */
  row: number;
  /** 1 makes the line exact text. Defaults to a clear OCR result. */
  confidence?: number;
}

function getColumnCount(text: string): number {
  return [...text].reduce((count, character) => count + (character > '\u00ff' ? 2 : 1), 0);
}

export function createTextLine(
  text: string,
  { column, row, confidence = OCR_CONFIDENCE }: LineOptions,
): TextLine {
  const x = column * COLUMN_WIDTH;
  const characters: TextCharacter[] = [];
  for (const character of text) {
    const left = characters.at(-1)?.right ?? x;
    const right = left + getColumnCount(character) * COLUMN_WIDTH;
    characters.push({ text: character, left, right, confidence });
  }
  const width = getColumnCount(text) * COLUMN_WIDTH;
  return {
    text,
    characters,
    confidence,
    box: { x, y: row * ROW_PITCH, width, height: LINE_HEIGHT },
  };
}

/**
 * Lays out `rows` as in a monospaced font, where a Han character takes two columns. Text that is
 * separated by two or more spaces becomes separate lines.
 */
export function createPage(
  rows: readonly string[],
  { confidence, qrPayloads = [] }: { confidence?: number; qrPayloads?: string[] } = {},
): PageContent {
  const lines = rows.flatMap((rowText, row) =>
    [...rowText.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) =>
      createTextLine(text, { column: getColumnCount(rowText.slice(0, index)), row, confidence }),
    ),
  );
  const width = Math.max(...rows.map(getColumnCount)) * COLUMN_WIDTH;
  return { width, height: rows.length * ROW_PITCH, lines, qrPayloads };
}

function createRecognizedLine(characters: TextCharacter[], box: Rect): RecognizedLine {
  const line = {
    text: characters.map(({ text }) => text).join(''),
    confidence: characters[0]?.confidence ?? 0,
    characters,
    box,
  };
  return { ...line, decodeWithAlphabet: () => line };
}

/** Creates a reader that returns the text of `page`, and records the boxes it was asked for. */
export function createFakeRegionReader(
  page: PageContent,
): RegionReader & { requestedBoxes: Rect[] } {
  const requestedBoxes: Rect[] = [];
  const cropLines = (box: Rect): RecognizedLine[] => {
    requestedBoxes.push(box);
    const isInside = (x: number, y: number): boolean =>
      x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
    return page.lines.flatMap((line) => {
      const characters = line.characters.filter(({ left, right }) =>
        isInside((left + right) / 2, line.box.y + LINE_HEIGHT / 2),
      );
      return characters.length > 0 ? [createRecognizedLine(characters, line.box)] : [];
    });
  };
  return {
    requestedBoxes,
    recognizeLine: async (box) => cropLines(box)[0] ?? createRecognizedLine([], box),
    recognizeRegion: async (box) => cropLines(box),
  };
}
