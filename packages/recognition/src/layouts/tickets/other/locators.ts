import {
  applyWeight,
  findCandidates,
  findLabels,
  containsCenter,
  locateAfterLabel,
  locateBelowLabel,
  locateFirst,
  type Locator,
  type ValueFormat,
} from '../../../extraction/toolkit';
import { TICKET_DATE_FORMAT } from '../dot-matrix/date';
import { discountUnfiltered } from '../dot-matrix/retries';
import { findCodeBox, locateInBody } from '../local-identifiers';
import { getRowOffset } from '../positions';

/** Text that names another date or amount: "…前开具有效", "超过…无效", an included fee or a balance. */
const DECOY_TEXT =
  /[\d年月]+日?.?前|在20[\d年月日]+|有效期.{0,13}|超过.{1,8}|(?:含\D{1,8}|保险费?|余额|[总限]重):?¥?[\d.]+/;

const UNLABELED_WEIGHTS = { onlyValue: 0.95, oneOfSeveral: 0.6 };
const GUESS_WEIGHT = 0.8;

/** Some forms are lists with labels and others are tables with headings. */
export function locateByLabel<Value>(label: RegExp, format: ValueFormat<Value>): Locator<Value> {
  return locateFirst(
    locateAfterLabel(label, format, { maxGap: 3, maxRowOffset: 0.55 }),
    locateBelowLabel(label, format, { maxGap: 1.5 }),
  );
}

/** Locates the topmost value that is not above the code, where it would be on other paper. */
export function locateUnlabeled<Value>(format: ValueFormat<Value>): Locator<Value> {
  return (page) => {
    const codeBox = findCodeBox(page);
    const decoys = findLabels(page, DECOY_TEXT);
    const candidates = findCandidates(page, format).filter(
      ({ value, box }) =>
        value !== null &&
        (!codeBox || getRowOffset(box, codeBox) > -1) &&
        !decoys.some((decoy) => containsCenter(decoy.box, box)),
    );
    const isOnlyValue = new Set(candidates.map(({ value }) => value)).size === 1;
    const weight = isOnlyValue ? UNLABELED_WEIGHTS.onlyValue : UNLABELED_WEIGHTS.oneOfSeveral;
    return candidates.slice(0, 1).map((candidate) => ({ ...candidate, weight }));
  };
}

/**
 * If `locate` finds no value, keeps its regions to search, which `locateFirst` would drop, and adds
 * an unlabeled value or else a search of the whole ticket.
 */
export function locateOrGuess<Value>(
  locate: Locator<Value>,
  format: ValueFormat<Value>,
): Locator<Value> {
  return (page) => {
    const candidates = locate(page);
    if (candidates.some(({ value }) => value !== null)) return candidates;
    // A search would only find the decoys again.
    const hasValues = findCandidates(page, format).some(({ value }) => value !== null);
    const locateGuess = hasValues ? locateUnlabeled(format) : locateInBody(format);
    return [...candidates, ...applyWeight(GUESS_WEIGHT, locateGuess)(page)];
  };
}

/** Locates the date of the first of `labels` that has one, or else an unlabeled date. */
export function locatePrintedDate(...labels: RegExp[]): Locator<string> {
  const locate = locateFirst(
    ...labels.map((label) => locateByLabel(label, TICKET_DATE_FORMAT)),
    locateUnlabeled(TICKET_DATE_FORMAT),
  );
  return (page) => locateOrGuess(locate, TICKET_DATE_FORMAT)(page).map(discountUnfiltered);
}
