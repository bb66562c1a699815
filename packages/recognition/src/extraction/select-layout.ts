import { hasLabel, type TextPage } from './text/text-page';

import type { Layout, Marker } from './layout';
import type { FieldRecord } from './qr-payload';
import type { InvoiceType } from '@shipiao/domain';

// Scores are natural-log odds.
const MIN_LAYOUT_SCORE = 5;
const NO_INVOICE_SCORE = 4;
const RECORD_TYPE_WEIGHT = 8;

interface LayoutSelection {
  layout: Layout;
  /** The probability of the layout's invoice type against all other types and "no invoice". */
  typeConfidence: number;
}

function matchesMarker(page: TextPage, { test }: Marker): boolean {
  return test instanceof RegExp ? hasLabel(page, test) : test(page);
}

function scoreLayout(
  layout: Layout,
  pages: readonly TextPage[],
  records: readonly FieldRecord[],
): number {
  const isNamedByRecord = records.some(({ fields }) => fields.type === layout.type);
  return layout.markers
    .filter((marker) => pages.some((page) => matchesMarker(page, marker)))
    .reduce((score, { weight }) => score + weight, isNamedByRecord ? RECORD_TYPE_WEIGHT : 0);
}

/** Returns the layout with the most votes, or null if no layout has enough. Ties go to the first. */
export function selectLayout(
  layouts: readonly Layout[],
  pages: readonly TextPage[],
  records: readonly FieldRecord[],
): LayoutSelection | null {
  const ranking = layouts
    .map((layout) => ({ layout, score: scoreLayout(layout, pages, records) }))
    .sort((first, second) => second.score - first.score);
  const [best] = ranking;
  if (!best || best.score < MIN_LAYOUT_SCORE) return null;

  const bestScoreByType = new Map<InvoiceType, number>();
  for (const { layout, score } of ranking) {
    if (!bestScoreByType.has(layout.type)) bestScoreByType.set(layout.type, score);
  }
  const totalOdds = [NO_INVOICE_SCORE, ...bestScoreByType.values()].reduce(
    (sum, score) => sum + Math.exp(score - best.score),
    0,
  );
  return { layout: best.layout, typeConfidence: 1 / totalOdds };
}
