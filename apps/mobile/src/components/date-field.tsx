import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useImperativeHandle, useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { commonTranslations, useTranslations } from '@/i18n';

import { CalendarPicker, type PickerDates } from './calendar-picker';
import { FieldFrame } from './field-frame';
import { Icon } from './icon';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

import type { DateFieldProps } from './date-field-props';

function getPickerDates(value: string, minimum?: string, maximum?: string): PickerDates {
  const date = value ? parseISO(value) : new Date();
  const minimumDate = minimum ? parseISO(minimum) : undefined;
  const maximumDate = maximum ? parseISO(maximum) : undefined;
  const start = minimumDate ?? date;
  const end = maximumDate ?? Math.max(date.getTime(), start.getTime());
  return { value: clamp(date, { start, end }), minimumDate, maximumDate };
}

export function DateField({
  value,
  onChange,
  onFocus,
  minimumDate,
  maximumDate,
  disabled,
  ref,
  ...frameProps
}: DateFieldProps): ReactNode {
  const t = useTranslations(commonTranslations);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const pickerDates = getPickerDates(value, minimumDate, maximumDate);

  function confirmDate(date: Date): void {
    setIsSheetVisible(false);
    onChange(formatISO(date, { representation: 'date' }));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    onFocus?.();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerDates,
        mode: 'date',
        onValueChange: (_event, date) => confirmDate(date),
      });
    } else {
      setIsSheetVisible(true);
    }
  }

  useImperativeHandle(ref, () => ({ focus: openPicker }));

  return (
    <FieldFrame {...frameProps} isFocused={isSheetVisible}>
      <Touchable
        aria-label={frameProps.label}
        aria-valuetext={value}
        accessibilityHint={frameProps.error ?? frameProps.warning}
        disabled={disabled}
        onPress={openPicker}
        style={styles.button}
      >
        <Text color={value ? 'textPrimary' : 'textTertiary'} style={styles.value}>
          {value || t('chooseDate')}
        </Text>
        {!disabled && <Icon name="calendar-outline" />}
      </Touchable>
      <Sheet
        isVisible={isSheetVisible}
        title={frameProps.label}
        onClose={() => setIsSheetVisible(false)}
      >
        <CalendarPicker {...pickerDates} onConfirm={confirmDate} />
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // A read-only date must stay legible, so it does not take the disabled opacity.
  button: { opacity: 1, flex: 1, flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  value: { flex: 1 },
});
