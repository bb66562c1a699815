import {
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
import { findCodeBox } from '../local-identifiers';
import { getRowOffset } from '../positions';

/** Small print that names a date or an amount: "…前开具有效" and "超过…无效". */
const VALIDITY_NOTICE = /[\d年月]+日?.?前|在20[\d年月日]+|有效期.{0,13}|超过.{1,8}/;

const UNLABELED_WEIGHTS = { onlyValue: 0.95, oneOfSeveral: 0.6 };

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
    const notices = findLabels(page, VALIDITY_NOTICE);
    const candidates = findCandidates(page, format).filter(
      ({ value, box }) =>
        value !== null &&
        (!codeBox || getRowOffset(box, codeBox) > -1) &&
        !notices.some((notice) => containsCenter(notice.box, box)),
    );
    const isOnlyValue = new Set(candidates.map(({ value }) => value)).size === 1;
    const weight = isOnlyValue ? UNLABELED_WEIGHTS.onlyValue : UNLABELED_WEIGHTS.oneOfSeveral;
    return candidates.slice(0, 1).map((candidate) => ({ ...candidate, weight }));
  };
}

/** Locates the date of the first of `labels` that has one, or else an unlabeled date. */
export function locatePrintedDate(...labels: RegExp[]): Locator<string> {
  const locate = locateFirst(
    ...labels.map((label) => locateByLabel(label, TICKET_DATE_FORMAT)),
    locateUnlabeled(TICKET_DATE_FORMAT),
  );
  return (page) => locate(page).map(discountUnfiltered);
}
