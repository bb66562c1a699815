import { getBeijingDate } from '@shipiao/domain';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';

export const DATE_PRESETS = [
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'thisYear',
  'custom',
] as const;

type DatePreset = (typeof DATE_PRESETS)[number];

/** Inclusive "YYYY-MM-DD" bounds. An empty bound is open. */
export interface DateRange {
  preset: DatePreset;
  from: string;
  to: string;
}

interface Period {
  getStart: (today: Date) => Date;
  monthCount: number;
}

const PERIODS: Record<Exclude<DatePreset, 'custom'>, Period> = {
  thisMonth: { getStart: startOfMonth, monthCount: 1 },
  lastMonth: { getStart: (today) => addMonths(startOfMonth(today), -1), monthCount: 1 },
  thisQuarter: { getStart: startOfQuarter, monthCount: 3 },
  thisYear: { getStart: startOfYear, monthCount: 12 },
};

export function createDateRange(preset: DatePreset, today: string = getBeijingDate()): DateRange {
  if (preset === 'custom') return { preset, from: '', to: '' };

  const { getStart, monthCount } = PERIODS[preset];
  const start = getStart(parseISO(today));
  const end = endOfMonth(addMonths(start, monthCount - 1));
  return {
    preset,
    from: formatISO(start, { representation: 'date' }),
    to: formatISO(end, { representation: 'date' }),
  };
}

/** A missing date matches only a range with no bounds. */
export function isDateInRange(date: string | null, { from, to }: DateRange): boolean {
  if (date === null) return from === '' && to === '';
  return date >= from && (to === '' || date <= to);
}
