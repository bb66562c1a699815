import { getMedian } from '../median';
import { getBoundingRect } from '../rects';
import { groupIntoRows, type RowCharacter } from './rows';

import type { PageContent } from '../../page-content';
import type { Rect } from '@shipiao/documents';

/** A row as a string, with the character behind each UTF-16 code unit (none for a separator). */
interface IndexedText {
  text: string;
  characters: (RowCharacter | undefined)[];
}

/** A page prepared for searching. All text is NFKC-normalized. */
export interface TextPage {
  pageIndex: number;
  width: number;
  height: number;
  /** True for text taken from a PDF or OFD, which has no recognition errors. */
  isExact: boolean;
  /** The median line height: the unit of distance on a page of unknown scale. */
  lineHeight: number;
  /** Rows with a tab at each wide gap and a space between non-Han words. */
  rows: IndexedText[];
  /** The same rows without separators. */
  compactRows: IndexedText[];
}

export interface TextMatch {
  text: string;
  /** The capture groups of the pattern; index 0 is the first group. */
  groups: (string | undefined)[];
  box: Rect;
  characters: RowCharacter[];
}

function indexRow(row: RowCharacter[], includeSeparators: boolean): IndexedText {
  const indexed: IndexedText = { text: '', characters: [] };
  for (const character of row) {
    if (includeSeparators && character.separator !== '') {
      indexed.text += character.separator;
      indexed.characters.push(undefined);
    }
    indexed.text += character.text;
    while (indexed.characters.length < indexed.text.length) indexed.characters.push(character);
  }
  return indexed;
}

export function createTextPage(
  { width, height, lines }: Pick<PageContent, 'width' | 'height' | 'lines'>,
  pageIndex = 0,
  isExact = lines.every((line) => line.confidence === 1),
): TextPage {
  const rows = groupIntoRows(lines, isExact);
  return {
    pageIndex,
    width,
    height,
    isExact,
    lineHeight: getMedian(lines.map((line) => line.box.height)) ?? 1,
    rows: rows.map((row) => indexRow(row, true)),
    compactRows: rows.map((row) => indexRow(row, false)),
  };
}

const globalPatterns = new WeakMap<RegExp, RegExp>();

function findMatches(rows: IndexedText[], pattern: RegExp): TextMatch[] {
  const globalPattern =
    globalPatterns.get(pattern) ?? new RegExp(pattern, `${pattern.flags.replace('g', '')}g`);
  globalPatterns.set(pattern, globalPattern);
  // `matchAll` clones its pattern, which costs more than testing a row first.
  const matchingRows = rows.filter((row) => row.text.search(globalPattern) >= 0);
  return matchingRows.flatMap((row) =>
    [...row.text.matchAll(globalPattern)].flatMap((match) => {
      const [text, ...groups] = match;
      const units = row.characters.slice(match.index, match.index + text.length);
      const characters = [...new Set(units)].filter((character) => character !== undefined);
      if (characters.length === 0) return [];
      return [{ text, groups, characters, box: getBoundingRect(characters.map(({ box }) => box)) }];
    }),
  );
}

// Layouts share most patterns, and every layout's markers run on every page.
const matchCaches = new WeakMap<IndexedText[], Map<RegExp, TextMatch[]>>();

function findCachedMatches(rows: IndexedText[], pattern: RegExp): TextMatch[] {
  const cache = matchCaches.get(rows) ?? new Map<RegExp, TextMatch[]>();
  const matches = cache.get(pattern) ?? findMatches(rows, pattern);
  matchCaches.set(rows, cache.set(pattern, matches));
  return [...matches];
}

/** Finds `pattern` in the rows with their separators, from top to bottom. */
export function findText(page: TextPage, pattern: RegExp): TextMatch[] {
  return findCachedMatches(page.rows, pattern);
}

/** Finds `pattern` in the rows without separators, so /名称/ also matches "名    称". */
export function findLabels(page: TextPage, pattern: RegExp): TextMatch[] {
  return findCachedMatches(page.compactRows, pattern);
}

export function hasLabel(page: TextPage, pattern: RegExp): boolean {
  return page.compactRows.some((row) => row.text.search(pattern) >= 0);
}

/** Caches the result of `analyzePage` for each page, for analyses that several locators share. */
export function memoizeByPage<Result>(
  analyzePage: (page: TextPage) => Result,
): (page: TextPage) => Result {
  const cache = new WeakMap<TextPage, { result: Result }>();
  return (page) => {
    const entry = cache.get(page) ?? { result: analyzePage(page) };
    cache.set(page, entry);
    return entry.result;
  };
}
