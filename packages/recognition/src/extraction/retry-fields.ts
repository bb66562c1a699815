import { CONFIDENCE_THRESHOLD, KEY_FIELD_NAMES } from '@shipiao/domain';

import { groupByOccurrence, MAX_OCR_CONFIDENCE } from './estimate-field';
import { findCandidates, selectBest } from './locators';
import { reconcileFields, type InvoiceEvidence } from './reconcile';
import { createRect, getBottom, getCenterX, getCenterY, getRight } from './rects';
import { createTextPage, type TextPage } from './text/text-page';

import type { Candidate } from './layout';
import type { RegionOptions, RegionReader, TextLine } from '../page-content';
import type { Rect } from '@shipiao/documents';

const DEFAULT_RETRY_OPTIONS: readonly RegionOptions[] = [
  { normalizeContrast: true },
  { channel: 'red', normalizeContrast: true },
  { channel: 'gray', normalizeContrast: true, strokeFilter: 'blur', widthScale: 1.5 },
];

// Key fields are retried well above the threshold, since an unmarked error there costs the most.
const KEY_FIELD_TARGET_CONFIDENCE = 0.97;
const MAX_ATTEMPTS_FOR_OTHER_FIELDS = 2;
const MAX_DETECTION_ATTEMPTS = 2;
const MAX_TARGET_COUNT = 3;
/** In line heights. Leaves room for a character that the first recognition dropped. */
const LINE_PADDING = 0.5;

function isKeyField(name: string): boolean {
  return KEY_FIELD_NAMES.some((keyName) => keyName === name);
}

function isUncertain(evidence: InvoiceEvidence, name: string, confidence: number): boolean {
  // A dropped digit lowers no score and leaves a well-formed amount, so a lone total is read twice.
  const recognitions = evidence.candidates.get(name)?.filter(({ value }) => value !== null) ?? [];
  if (name === 'totalAmount' && recognitions.length < 2) return confidence <= MAX_OCR_CONFIDENCE;
  return confidence < (isKeyField(name) ? KEY_FIELD_TARGET_CONFIDENCE : CONFIDENCE_THRESHOLD);
}

function isMissing(evidence: InvoiceEvidence, name: string): boolean {
  const candidates = evidence.candidates.get(name) ?? [];
  return (
    evidence.layout.requiredFields.some((requiredName) => requiredName === name) &&
    candidates.every(({ value, weight }) => value === null || weight < CONFIDENCE_THRESHOLD)
  );
}

/** Returns one candidate for each occurrence, followed by the search regions. */
function selectTargets(candidates: readonly Candidate[]): Candidate[] {
  const occurrences = groupByOccurrence(
    candidates.filter(({ text, isWrapped }) => text !== '' && !isWrapped),
  )
    .flatMap((occurrence) => occurrence.slice(0, 1))
    .sort((first, second) => second.weight - first.weight);
  const searchRegions = candidates.filter(({ text }) => text === '');
  return [...occurrences.slice(0, MAX_TARGET_COUNT), ...searchRegions.slice(0, MAX_TARGET_COUNT)];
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

  const lines = target.needsDetection
    ? await reader.recognizeRegion(box, options)
    : [await reader.recognizeLine(box, options)];
  const findCandidate = (decodedLines: TextLine[]): Candidate | undefined => {
    const regionPage = createTextPage({ ...page, lines: decodedLines }, page.pageIndex, false);
    return selectBest(findCandidates(regionPage, target.format), (found) =>
      Math.hypot(getCenterX(found) - getCenterX(box), getCenterY(found) - getCenterY(box)),
    );
  };
  const { alphabet } = target.format;
  let candidate = findCandidate(lines);
  if (alphabet && candidate?.value === null) {
    candidate = findCandidate(lines.map((line) => line.decodeWithAlphabet(alphabet))) ?? candidate;
  }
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

  let estimates = reconcileFields(evidence);
  for (const { name, options, index } of attempts) {
    const candidates = evidence.candidates.get(name) ?? [];
    for (const target of selectTargets(candidates)) {
      if (!isUncertain(evidence, name, estimates.get(name)?.[0]?.confidence ?? 0)) break;
      if (target.text === '' && !isMissing(evidence, name)) break;
      if (target.needsDetection && index >= MAX_DETECTION_ATTEMPTS) continue;

      const candidate = await recognizeAgain(target, page, reader, options);
      if (!candidate) continue;
      candidates.push(candidate);
      estimates = reconcileFields(evidence);
    }
  }
}
