import { useController } from 'react-hook-form';

import { useReviewContext } from './use-review-context';

import type { DateFieldName, TextFieldName } from '../model/field-groups';

type FieldName = TextFieldName | DateFieldName;

// A paper ticket prints one price and one date, and each fills two fields. A correction must reach
// both, because the passenger deduction is computed from the fare.
const MIRRORED_FIELDS: Partial<Record<FieldName, FieldName>> = {
  totalAmount: 'fareAmount',
  issueDate: 'travelDate',
};

/** Returns a field's text and its setter. */
export function useFieldValue(name: FieldName): [string, (text: string) => void] {
  const { form, invoice } = useReviewContext();
  const { value, onChange } = useController({ control: form.control, name }).field;

  function setValue(text: string): void {
    const mirrorName = MIRRORED_FIELDS[name];
    const wasEqual = mirrorName && invoice[name] !== null && invoice[name] === invoice[mirrorName];
    if (wasEqual && form.getValues(mirrorName) === value) {
      form.setValue(mirrorName, text, { shouldDirty: true });
    }
    onChange(text);
  }

  return [value, setValue];
}
