import { normalizeText } from './text';

// China has one time zone and no daylight saving time.
const BEIJING_UTC_OFFSET_MS = 8 * 60 * 60 * 1000;

const SEPARATED_DATE_PATTERN = /^(\d{4}) ?[-/.。年 ] ?(\d{1,2}) ?[-/.。月 ] ?(\d{1,2}) ?[日号]?$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const TIME_SUFFIX_PATTERN = /[T ]\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?(?:Z|[+-]\d{2}:?\d{2})?$/;

/** Formats `instant` as "YYYY-MM-DD HH:mm:ss" in Beijing time. */
export function formatBeijingDateTime(instant: Date): string {
  const shiftedInstant = new Date(instant.getTime() + BEIJING_UTC_OFFSET_MS);
  return shiftedInstant.toISOString().slice(0, 19).replace('T', ' ');
}

/** Returns the calendar date in Beijing at `instant`, as "YYYY-MM-DD". */
export function getBeijingDate(instant: Date = new Date()): string {
  return formatBeijingDateTime(instant).slice(0, 10);
}

/** Returns "YYYY-MM-DD", or null if the date does not exist. `month` is 1-based. */
export function createIsoDate(year: number, month: number, day: number): string | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists =
    date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.toISOString().slice(0, 10) : null;
}

/**
 * Parses a year-first date ("2026-3-1", "2026年3月1日", "20260301") and ignores a time suffix.
 * Returns null for year-last dates, whose day and month order is ambiguous.
 */
export function parseDate(text: string): string | null {
  const dateText = normalizeText(text.normalize('NFKC')).replace(TIME_SUFFIX_PATTERN, '');
  const match = SEPARATED_DATE_PATTERN.exec(dateText) ?? COMPACT_DATE_PATTERN.exec(dateText);
  return match ? createIsoDate(Number(match[1]), Number(match[2]), Number(match[3])) : null;
}
