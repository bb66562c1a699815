import { SegmentedControl } from '@/components/segmented-control';
import { useTranslations } from '@/i18n';

import { DateRangePicker } from './date-range-picker';
import { OptionChips } from './option-chips';
import { invoiceListTranslations } from '../list-translations';

import type { FilterOptions } from '../hooks/use-filter-options';
import type { FilterGroup, InvoiceFilter } from '../model/invoice-filter';
import type { ReactNode } from 'react';

interface FilterControlProps {
  group: FilterGroup;
  filter: InvoiceFilter;
  options: FilterOptions;
  onChange: (changes: Partial<InvoiceFilter>) => void;
}

export function FilterControl({ group, filter, options, onChange }: FilterControlProps): ReactNode {
  const t = useTranslations(invoiceListTranslations);

  if (group === 'dateRange') {
    return (
      <DateRangePicker value={filter.dateRange} onChange={(dateRange) => onChange({ dateRange })} />
    );
  }
  if (group === 'isReimbursed') {
    return (
      <SegmentedControl
        label={t('filters.isReimbursed')}
        options={[
          { value: null, label: t('filters.all') },
          { value: false, label: t('filters.no') },
          { value: true, label: t('filters.yes') },
        ]}
        value={filter.isReimbursed}
        onChange={(isReimbursed) => onChange({ isReimbursed })}
      />
    );
  }
  return (
    <OptionChips<string | null>
      options={options[group]}
      values={filter[group]}
      onChange={(values) => onChange({ [group]: values })}
    />
  );
}
