import { useDateFormatter, useTranslations } from '@/i18n';

import { invoiceListTranslations } from '../list-translations';

import type { FilterOption, FilterOptions } from './use-filter-options';
import type { DateRange } from '../model/date-range';
import type { FilterGroup, InvoiceFilter } from '../model/invoice-filter';

/** Formats ['train', 'taxi'] as "Train +1". */
function summarizeValues<Value>(
  values: readonly Value[],
  options: FilterOption<Value>[],
): string | null {
  const firstOption = options.find((option) => option.value === values[0]);
  if (!firstOption) return null;
  return values.length === 1 ? firstOption.label : `${firstOption.label} +${values.length - 1}`;
}

/** Returns a short label for the value of each filter group, or null if the group is not set. */
export function useFilterLabels(
  filter: InvoiceFilter,
  options: FilterOptions,
): Record<FilterGroup, string | null> {
  const t = useTranslations(invoiceListTranslations);
  const { formatDate, formatDateRange } = useDateFormatter();

  function describeDateRange({ preset, from, to }: DateRange): string | null {
    if (preset !== 'custom') return t(`dates.${preset}`);
    if (from && to) return formatDateRange(from, to);
    if (from) return t('dates.since', { date: formatDate(from) });
    return to ? t('dates.until', { date: formatDate(to) }) : null;
  }

  const reimbursedLabel = t(filter.isReimbursed ? 'filters.reimbursed' : 'filters.notReimbursed');
  return {
    folderIds: summarizeValues(filter.folderIds, options.folderIds),
    types: summarizeValues(filter.types, options.types),
    statuses: summarizeValues(filter.statuses, options.statuses),
    isReimbursed: filter.isReimbursed === null ? null : reimbursedLabel,
    dateRange: filter.dateRange && describeDateRange(filter.dateRange),
  };
}
