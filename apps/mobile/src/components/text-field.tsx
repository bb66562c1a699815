import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { DURATION_MS, TYPOGRAPHY, createStyles, useTheme } from '@/theme';

import { FieldFrame, INPUT_TEXT_STYLE, type FieldProps } from './field-frame';
import { Text } from './text';

// Android shows no keyboard for an input that is focused while its sheet is still opening.
const AUTO_FOCUS_DELAY_MS = DURATION_MS.normal + 50;

export interface TextFieldProps extends TextInputProps, FieldProps {
  prefix?: string;
  isLarge?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  warning,
  hint,
  counter,
  trailing,
  containerStyle,
  prefix,
  isLarge,
  autoFocus,
  ref,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const frameProps = { label, error, warning, hint, counter, trailing, containerStyle };
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <FieldFrame {...frameProps} isFocused={isFocused}>
      {prefix ? (
        <Text aria-hidden variant={isLarge ? 'title' : 'body'} color="textSecondary">
          {prefix}
        </Text>
      ) : null}
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error ?? warning ?? hint}
        placeholderTextColor={colors.textTertiary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, isLarge && styles.large, style]}
      />
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: { ...INPUT_TEXT_STYLE, color: colors.textPrimary },
  large: {
    minHeight: 64,
    fontSize: TYPOGRAPHY.figure.fontSize,
    fontWeight: TYPOGRAPHY.figure.fontWeight,
    fontVariant: ['tabular-nums'],
  },
}));
