import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { defineTranslations, useTranslations } from './define-translations';

// date-fns patterns. The Chinese ones are numeric, so they need no date-fns locale.
const datePatterns = defineTranslations('datePatterns', {
  en: { day: 'd MMM', date: 'd MMM yyyy', month: 'MMMM yyyy', dateTime: 'd MMM yyyy, HH:mm' },
  zh: { day: 'M月d日', date: 'yyyy年M月d日', month: 'yyyy年M月', dateTime: 'yyyy年M月d日 HH:mm' },
});

/** Takes an ISO 8601 month, date or instant. An instant is shown in the device's time zone. */
type FormatIsoText = (isoText: string) => string;

interface DateFormatter {
  formatDay: FormatIsoText;
  formatDate: FormatIsoText;
  formatMonth: FormatIsoText;
  formatDateTime: FormatIsoText;
  formatDateRange: (from: string, to: string) => string;
}

export function useDateFormatter(): DateFormatter {
  const getPattern = useTranslations(datePatterns);
  const formatDate: FormatIsoText = (isoText) => format(parseISO(isoText), getPattern('date'));

  return {
    formatDate,
    formatDay: (isoText) => format(parseISO(isoText), getPattern('day')),
    formatMonth: (isoText) => format(parseISO(isoText), getPattern('month')),
    formatDateTime: (isoText) => format(parseISO(isoText), getPattern('dateTime')),
    formatDateRange: (from, to) =>
      from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`,
  };
}
