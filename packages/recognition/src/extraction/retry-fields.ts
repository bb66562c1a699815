import { CONFIDENCE_THRESHOLD, KEY_FIELD_NAMES } from '@shipiao/domain';

import { groupByOccurrence } from './estimate-field';
import { findCandidates, selectBest } from './locators';
import { reconcileFields, type InvoiceEvidence } from './reconcile';
import { createRect, getBottom, getCenterX, getCenterY, getRight } from './rects';
import { createTextPage, type TextPage } from './text/text-page';

import type { Candidate } from './layout';
import type { RegionOptions, RegionReader } from '../page-content';
import type { Rect } from '@shipiao/documents';

const DEFAULT_RETRY_OPTIONS: readonly RegionOptions[] = [
  { normalizeContrast: true, widthScale: 1.3 },
  { channel: 'red', normalizeContrast: true },
  { channel: 'gray', normalizeContrast: true, strokeFilter: 'blur', widthScale: 1.5 },
];

// Key fields are retried well above the threshold, since an unmarked error there costs the most.
const KEY_FIELD_TARGET_CONFIDENCE = 0.97;
const MAX_ATTEMPTS_FOR_OTHER_FIELDS = 2;
const MAX_DETECTION_ATTEMPTS = 2;
const MAX_OCCURRENCES_PER_FIELD = 3;
/** In line heights. Leaves room for a character that the first recognition dropped. */
const LINE_PADDING = 0.5;
/** In line heights. */
const MAX_SINGLE_LINE_HEIGHT = 1.6;

function isKeyField(name: string): boolean {
  return KEY_FIELD_NAMES.some((keyName) => keyName === name);
}

function needsRetry(evidence: InvoiceEvidence, name: string): boolean {
  const confidence = reconcileFields(evidence).get(name)?.[0]?.confidence ?? 0;
  return confidence < (isKeyField(name) ? KEY_FIELD_TARGET_CONFIDENCE : CONFIDENCE_THRESHOLD);
}

/** A region that is one line high is recognized directly, which also reads text too faint to detect. */
function needsDetection({ text, box }: Candidate, page: TextPage): boolean {
  return text === '' && box.height > MAX_SINGLE_LINE_HEIGHT * page.lineHeight;
}

/** Returns one candidate for each occurrence, and the search regions of a missing required field. */
function selectTargets(evidence: InvoiceEvidence, name: string): Candidate[] {
  const candidates = evidence.candidates.get(name) ?? [];
  const shouldSearchRegions =
    evidence.layout.requiredFields.some((requiredName) => requiredName === name) &&
    candidates.every(({ value, weight }) => value === null || weight < CONFIDENCE_THRESHOLD);
  return [
    ...groupByOccurrence(candidates.filter(({ text }) => text !== '')),
    ...groupByOccurrence(candidates.filter(({ text }) => text === '' && shouldSearchRegions)),
  ]
    .flatMap((occurrence) => occurrence.slice(0, 1))
    .sort((first, second) => second.weight - first.weight)
    .slice(0, MAX_OCCURRENCES_PER_FIELD);
}

function getRetryBox({ box, text }: Candidate, page: TextPage): Rect {
  const padding = text === '' ? 0 : LINE_PADDING * box.height;
  return createRect({
    left: Math.max(0, box.x - padding),
    top: Math.max(0, box.y),
    right: Math.min(page.width, getRight(box) + padding),
    bottom: Math.min(page.height, getBottom(box)),
  });
}

async function recognizeAgain(
  target: Candidate,
  page: TextPage,
  reader: RegionReader,
  options: RegionOptions,
): Promise<Candidate | undefined> {
  const box = getRetryBox(target, page);
  if (box.width < 1 || box.height < 1) return undefined;

  const lines = needsDetection(target, page)
    ? await reader.recognizeRegion(box, options)
    : [await reader.recognizeLine(box, options)];
  const regionPage = createTextPage({ ...page, lines }, page.pageIndex, false);
  const candidate = selectBest(findCandidates(regionPage, target.format), (found) =>
    Math.hypot(getCenterX(found) - getCenterX(box), getCenterY(found) - getCenterY(box)),
  );
  return candidate && { ...candidate, weight: target.weight };
}

/**
 * Recognizes uncertain fields again with other image filters and adds the results to
 * `evidence.candidates`. Each filter is tried on all fields before the next, because settling one
 * field often settles others through a cross-check.
 */
export async function retryUncertainFields(
  evidence: InvoiceEvidence,
  reader: RegionReader,
): Promise<void> {
  const [page] = evidence.pages;
  if (!page) return;

  const attempts = [...evidence.candidates.keys()]
    .flatMap((name) => {
      const defaultCount = isKeyField(name) ? Infinity : MAX_ATTEMPTS_FOR_OTHER_FIELDS;
      const sequence =
        evidence.layout.retryOptions?.[name] ?? DEFAULT_RETRY_OPTIONS.slice(0, defaultCount);
      return sequence.map((options, index) => ({ name, options, index }));
    })
    .sort((first, second) => first.index - second.index);

  for (const { name, options, index } of attempts) {
    for (const target of selectTargets(evidence, name)) {
      if (index >= MAX_DETECTION_ATTEMPTS && needsDetection(target, page)) continue;
      if (!needsRetry(evidence, name)) break;
      const candidate = await recognizeAgain(target, page, reader, options);
      if (candidate) evidence.candidates.get(name)?.push(candidate);
    }
  }
}
