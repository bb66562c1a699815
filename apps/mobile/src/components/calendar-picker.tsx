import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { commonTranslations, useLanguage, useTranslations } from '@/i18n';
import { useTheme } from '@/theme';

import { Button } from './button';

export interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

interface CalendarPickerProps extends PickerDates {
  onConfirm: (date: Date) => void;
}

/** The iOS calendar. It also reports month and year changes, so a button confirms the date. */
export function CalendarPicker({ value, onConfirm, ...limits }: CalendarPickerProps): ReactNode {
  const t = useTranslations(commonTranslations);
  const language = useLanguage();
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <>
      <DateTimePicker
        {...limits}
        mode="date"
        display="inline"
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        locale={language}
        accentColor={colors.accent}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.calendar}
      />
      <Button label={t('done')} size="large" onPress={() => onConfirm(selectedDate)} />
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
