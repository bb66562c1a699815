import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import { DateField } from '@/components/date-field';
import { useTranslations } from '@/i18n';
import { SPACING } from '@/theme';

import { invoiceListTranslations } from '../list-translations';
import { DATE_PRESETS, createDateRange, type DateRange } from '../model/date-range';

import type { ReactNode } from 'react';

const MIN_FIELD_WIDTH = 160;

interface DateRangePickerProps {
  value: DateRange | null;
  /** Called with null when the selected preset is pressed again. */
  onChange: (value: DateRange | null) => void;
}

export function DateRangePicker({ value, onChange }: DateRangePickerProps): ReactNode {
  const t = useTranslations(invoiceListTranslations);

  return (
    <View style={styles.picker}>
      <ChipGroup>
        {DATE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`dates.${preset}`)}
            isSelected={value?.preset === preset}
            onPress={() => onChange(value?.preset === preset ? null : createDateRange(preset))}
          />
        ))}
      </ChipGroup>
      {value?.preset === 'custom' && (
        <View style={styles.fields}>
          <DateField
            label={t('dates.from')}
            value={value.from}
            maximumDate={value.to}
            onChange={(from) => onChange({ ...value, from })}
            containerStyle={styles.field}
          />
          <DateField
            label={t('dates.to')}
            value={value.to}
            minimumDate={value.from}
            error={value.to && value.to < value.from ? t('dates.reversed') : undefined}
            onChange={(to) => onChange({ ...value, to })}
            containerStyle={styles.field}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  field: { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH },
});
