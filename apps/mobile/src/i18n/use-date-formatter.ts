import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { defineTranslations, useTranslations } from './define-translations';

// date-fns patterns. The Chinese ones are numeric, so they need no date-fns locale.
const datePatterns = defineTranslations('datePatterns', {
  en: {
    day: 'd MMM',
    date: 'd MMM yyyy',
    month: 'MMMM yyyy',
    shortMonth: 'MMM yyyy',
    dateTime: 'd MMM yyyy, HH:mm',
    sameYearStart: 'd MMM',
    sameYearEnd: 'd MMM yyyy',
  },
  zh: {
    day: 'M月d日',
    date: 'yyyy年M月d日',
    month: 'yyyy年M月',
    shortMonth: 'yyyy年M月',
    dateTime: 'yyyy年M月d日 HH:mm',
    sameYearStart: 'yyyy年M月d日',
    sameYearEnd: 'M月d日',
  },
});

/** Takes an ISO 8601 month, date or instant. An instant is shown in the device's time zone. */
type FormatIsoText = (isoText: string) => string;

interface DateFormatter {
  formatDay: FormatIsoText;
  formatDate: FormatIsoText;
  formatMonth: FormatIsoText;
  formatShortMonth: FormatIsoText;
  formatDateTime: FormatIsoText;
  formatDateRange: (from: string, to: string) => string;
}

export function useDateFormatter(): DateFormatter {
  const getPattern = useTranslations(datePatterns);

  function formatAs(patternName: keyof typeof datePatterns.en, isoText: string): string {
    return format(parseISO(isoText), getPattern(patternName));
  }

  function formatDateRange(from: string, to: string): string {
    if (from === to) return formatAs('date', from);
    return isSameYear(parseISO(from), parseISO(to))
      ? `${formatAs('sameYearStart', from)} – ${formatAs('sameYearEnd', to)}`
      : `${formatAs('date', from)} – ${formatAs('date', to)}`;
  }

  return {
    formatDay: (isoText) => formatAs('day', isoText),
    formatDate: (isoText) => formatAs('date', isoText),
    formatMonth: (isoText) => formatAs('month', isoText),
    formatShortMonth: (isoText) => formatAs('shortMonth', isoText),
    formatDateTime: (isoText) => formatAs('dateTime', isoText),
    formatDateRange,
  };
}
