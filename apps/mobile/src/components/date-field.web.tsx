import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';

import { useTheme } from '@/theme';

import { FieldFrame, INPUT_TEXT_STYLE } from './field-frame';

import type { DateFieldProps } from './date-field-props';

// Without a maximum, browsers accept six-digit years.
const MAX_ISO_DATE = '9999-12-31';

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
          color: value ? colors.textPrimary : colors.textTertiary,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </FieldFrame>
  );
}
