import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { useErrorMessages } from '@/i18n';

import { TextField, type TextFieldProps } from './text-field';

import type { ReactNode } from 'react';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to react-hook-form. Error messages that are FieldErrorCodes are translated. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  onChangeText,
  onBlur,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { getFieldErrorMessage } = useErrorMessages();
  const {
    field: { ref, value, onChange: setValue, onBlur: markTouched },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value ?? ''}
      error={error?.message && getFieldErrorMessage(error.message)}
      onChangeText={(text) => {
        setValue(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}
