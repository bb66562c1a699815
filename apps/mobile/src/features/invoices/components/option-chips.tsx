import { useState, type ReactNode } from 'react';

import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import { useTranslations } from '@/i18n';

import { invoiceListTranslations } from '../list-translations';
import { toggleValue } from '../model/collections';

import type { FilterOption } from '../hooks/use-filter-options';

const MAX_COLLAPSED_COUNT = 12;

interface OptionChipsProps<Value> {
  options: FilterOption<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** A multiple choice. A long list starts collapsed, but its selected options always show. */
export function OptionChips<Value>({
  options,
  values,
  onChange,
}: OptionChipsProps<Value>): ReactNode {
  const t = useTranslations(invoiceListTranslations);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOptions = options.filter(
    ({ value }, index) => isExpanded || index < MAX_COLLAPSED_COUNT || values.includes(value),
  );
  const hiddenCount = options.length - visibleOptions.length;

  return (
    <ChipGroup>
      {visibleOptions.map(({ value, label }) => (
        <Chip
          key={String(value)}
          label={label}
          isSelected={values.includes(value)}
          onPress={() => onChange(toggleValue(values, value))}
        />
      ))}
      {hiddenCount > 0 && (
        <Chip
          label={t('filters.more', { count: hiddenCount })}
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ChipGroup>
  );
}
