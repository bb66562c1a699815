import { convertToFractions, type PageText, type Rect } from '@shipiao/documents';

import { classifyPage, findInvoiceTitles, type PageCategory } from './classify-page';
import { createUprightPages } from './text-lines';
import {
  containsCenter,
  createRect,
  createTextPage,
  getBottom,
  getCenterX,
  getRight,
  type TextPage,
} from '../extraction/toolkit';

import type { PageContent } from '../page-content';
import type { PageRegion } from '../recognized-invoice';

// Distances are multiples of the title height.
const MIN_INVOICE_HEIGHT = 8;
/** How far above its title the text of an invoice may start. */
const MAX_HEADER_HEIGHT = 2.5;
/** How far from the middle between two titles the gutter may be, since titles are not centered. */
const MAX_GUTTER_OFFSET = 2;

/** A whole page, or one of several invoices that share a page. */
export interface PageSection {
  content: PageContent;
  textPage: TextPage;
  region: PageRegion;
  category: PageCategory;
}

type Interval = [start: number, end: number];

/** Returns the middle of the widest gap between `intervals` that overlaps `range`. */
function findWidestGap(intervals: Interval[], [rangeStart, rangeEnd]: Interval): number {
  let widestGap = { width: 0, middle: (rangeStart + rangeEnd) / 2 };
  let gapStart = 0;
  for (const [start, end] of intervals.toSorted(([first], [second]) => first - second)) {
    const width = start - gapStart;
    if (width > widestGap.width && start >= rangeStart && gapStart <= rangeEnd) {
      widestGap = { width, middle: gapStart + width / 2 };
    }
    gapStart = Math.max(gapStart, end);
  }
  return widestGap.middle;
}

function listAdjacentPairs<Item>(items: Item[]): [Item, Item][] {
  return items.flatMap((item, index): [Item, Item][] => {
    const nextItem = items[index + 1];
    return nextItem === undefined ? [] : [[item, nextItem]];
  });
}

function splitIntoRows(page: Rect, titles: Rect[], textBoxes: Rect[]): Rect[] {
  const intervals = textBoxes.map((box): Interval => [box.y, getBottom(box)]);
  const edges = listAdjacentPairs(titles.toSorted((first, second) => first.y - second.y))
    .filter(([upper, lower]) => lower.y - upper.y >= MIN_INVOICE_HEIGHT * upper.height)
    .map(([, { y, height }]) => findWidestGap(intervals, [y - MAX_HEADER_HEIGHT * height, y]));
  return listAdjacentPairs([0, ...edges, page.height]).map(([top, bottom]) =>
    createRect({ left: 0, top, right: page.width, bottom }),
  );
}

function splitIntoColumns(row: Rect, titles: Rect[], textBoxes: Rect[]): Rect[] {
  const isInRow = (box: Rect): boolean => containsCenter(row, box);
  const intervals = textBoxes.filter(isInRow).map((box): Interval => [box.x, getRight(box)]);
  const edges = listAdjacentPairs(titles.filter(isInRow).sort((left, right) => left.x - right.x))
    .filter(([left, right]) => right.x - getRight(left) >= MIN_INVOICE_HEIGHT * left.height)
    .map(([left, right]) => {
      const middle = (getCenterX(left) + getCenterX(right)) / 2;
      const tolerance = MAX_GUTTER_OFFSET * left.height;
      return findWidestGap(intervals, [middle - tolerance, middle + tolerance]);
    });
  return listAdjacentPairs([0, ...edges, row.width]).map(([left, right]) =>
    createRect({ left, top: row.y, right, bottom: getBottom(row) }),
  );
}

function findInvoiceCells(page: Rect, content: PageContent, textPage: TextPage): Rect[] {
  const titles = findInvoiceTitles(textPage);
  const textBoxes = content.lines.map((line) => line.box);
  return splitIntoRows(page, titles, textBoxes).flatMap((row) =>
    splitIntoColumns(row, titles, textBoxes),
  );
}

function cropContent(content: PageContent, cell: Rect): PageContent {
  const lines = content.lines
    .filter(({ box }) => containsCenter(cell, box))
    .map((line) => ({
      ...line,
      box: { ...line.box, x: line.box.x - cell.x, y: line.box.y - cell.y },
      characters: line.characters.map((character) => ({
        ...character,
        left: character.left - cell.x,
        right: character.right - cell.x,
      })),
    }));
  return { ...content, width: cell.width, height: cell.height, lines };
}

function createSection(content: PageContent, region: PageRegion): PageSection {
  const textPage = createTextPage(content);
  return { content, textPage, region, category: classifyPage(textPage) };
}

function splitSection(wholePage: PageSection): PageSection[] {
  const { content, textPage, region } = wholePage;
  const pageBounds = { x: 0, y: 0, width: content.width, height: content.height };
  const cells = findInvoiceCells(pageBounds, content, textPage);
  if (cells.length < 2) return [wholePage];
  return cells.map((cell) => {
    const crop = convertToFractions(cell, pageBounds);
    return createSection(cropContent(content, cell), { ...region, crop });
  });
}

/** Splits a page on which several invoices were arranged for printing. */
export function splitIntoSections(pageText: PageText, pageIndex: number): PageSection[] {
  return createUprightPages(pageText).flatMap(({ content, rotationDegrees }) =>
    splitSection(createSection(content, { pageIndex, rotationDegrees, crop: null })),
  );
}
