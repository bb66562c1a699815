import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { commonTranslations, useTranslations } from '@/i18n';
import { useTheme } from '@/theme';

import { FieldFrame, INPUT_TEXT_STYLE } from './field-frame';
import { Text } from './text';

import type { DateFieldProps } from './date-field-props';

// Without a maximum, browsers accept six-digit years.
const MAX_ISO_DATE = '9999-12-31';

/** A browser formats its date input by locale, so the ISO date is drawn over it until focused. */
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
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<HTMLInputElement>(null);

  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }));

  return (
    <FieldFrame {...frameProps} isFocused={isFocused}>
      <input
        ref={inputRef}
        type="date"
        aria-label={frameProps.label}
        value={value}
        min={minimumDate}
        max={maximumDate || MAX_ISO_DATE}
        disabled={disabled}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        style={{
          ...INPUT_TEXT_STYLE,
          border: 'none',
          background: 'none',
          color: isFocused ? colors.textPrimary : 'transparent',
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
      {!isFocused && (
        <Text aria-hidden color={value ? 'textPrimary' : 'textTertiary'} style={styles.value}>
          {value || t('chooseDate')}
        </Text>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { position: 'absolute', pointerEvents: 'none' } });
