import type { FieldProps } from './field-frame';
import type { Ref } from 'react';

/** Dates are "YYYY-MM-DD". An empty `value` means no date. */
export interface DateFieldProps extends FieldProps {
  value: string;
  onChange: (value: string) => void;
  onFocus?: () => void;
  minimumDate?: string;
  maximumDate?: string;
  disabled?: boolean;
  ref?: Ref<{ focus: () => void }>;
}
