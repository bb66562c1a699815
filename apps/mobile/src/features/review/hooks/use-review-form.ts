import {
  isRedInvoice,
  REIMBURSED_FIELD_NAMES,
  validateInvoiceFields,
  type Invoice,
  type InvoiceFieldName,
  type InvoiceFields,
  type Reimbursement,
} from '@shipiao/domain';
import { useState } from 'react';
import {
  useForm,
  useFormState,
  useWatch,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';

import { useReimbursement } from '@/features/reimbursements/hooks/use-reimbursements';
import { useVerifiedFields } from '@/features/verification/hooks/use-verified-fields';

import { getFieldGroups, getFieldOrder, type FieldGroup } from '../model/field-groups';
import { getFieldWarnings, type FieldWarnings } from '../model/field-warnings';
import {
  createFormValues,
  getChangedFields,
  parseFormValues,
  type ReviewFormValues,
} from '../model/review-form';

export interface ReviewForm {
  form: UseFormReturn<ReviewFormValues, Invoice>;
  /** The parsed current values. */
  fields: InvoiceFields;
  changedFields: Partial<InvoiceFields>;
  hasEdits: boolean;
  /** A red invoice cannot be saved, so its edits are stored on the draft. */
  staysDraft: boolean;
  /** The reimbursement that contains the invoice. */
  reimbursement: Reimbursement | undefined;
  /** The fields that a paid reimbursement makes read-only. */
  lockedFields: readonly InvoiceFieldName[];
  groups: FieldGroup[];
  fieldOrder: InvoiceFieldName[];
  /** FieldErrorCodes, from the first attempt to save onward. */
  errorCodes: ErrorCodes;
  warnings: FieldWarnings;
  confirmedFields: InvoiceFieldName[];
  confirmField: (name: InvoiceFieldName) => void;
  resetForm: (invoice: Invoice) => void;
}

type ErrorCodes = Partial<Record<InvoiceFieldName, string>>;

function isStillRedInvoice(invoice: Invoice, fields: InvoiceFields): boolean {
  return isRedInvoice(invoice) && isRedInvoice(fields);
}

function validateValues(values: ReviewFormValues, invoice: Invoice | undefined): ErrorCodes {
  const { fields, syntaxErrors } = parseFormValues(values);
  if (invoice && isStillRedInvoice(invoice, fields)) return syntaxErrors;
  return { ...validateInvoiceFields(fields), ...syntaxErrors };
}

const resolveValues: Resolver<ReviewFormValues, Invoice> = (values, invoice) => {
  const errors = Object.entries(validateValues(values, invoice)).map(([name, type]) => [
    name,
    { type },
  ]);
  return errors.length > 0
    ? { values: {}, errors: Object.fromEntries(errors) }
    : { values, errors: {} };
};

export function useReviewForm(invoice: Invoice): ReviewForm {
  const form = useForm({
    // A change from another device updates the fields that the user has not edited.
    values: createFormValues(invoice),
    resetOptions: { keepDirtyValues: true, keepIsSubmitted: true },
    resolver: resolveValues,
    context: invoice,
    shouldFocusError: false,
  });
  const { control } = form;
  // `keepDirtyValues` works only while `dirtyFields` has a subscriber.
  const { isSubmitted, dirtyFields } = useFormState({ control });
  // Without `compute`, the result is typed as partial.
  const values = useWatch({ control, compute: (formValues) => ({ ...formValues }) });
  const [confirmedValues, setConfirmedValues] = useState<Partial<InvoiceFields>>({});

  const { fields } = parseFormValues(values);
  const groups = getFieldGroups(fields.type, invoice);
  const fieldOrder = getFieldOrder(groups);

  const reimbursement = useReimbursement(invoice.reimbursementId);
  const lockedFields = reimbursement?.state === 'paid' ? REIMBURSED_FIELD_NAMES : [];
  const exemptFields = [...useVerifiedFields(invoice), ...lockedFields];

  return {
    form,
    fields,
    changedFields: getChangedFields(invoice, fields),
    hasEdits: Object.values(dirtyFields).some(Boolean),
    staysDraft: isStillRedInvoice(invoice, fields),
    reimbursement,
    lockedFields,
    groups,
    fieldOrder,
    // The library revalidates only the edited field, but these rules span several fields.
    errorCodes: isSubmitted ? validateValues(values, invoice) : {},
    warnings: getFieldWarnings({ invoice, fields, confirmedValues, exemptFields, fieldOrder }),
    confirmedFields: fieldOrder.filter((name) => name in confirmedValues),
    confirmField: (name) => setConfirmedValues({ ...confirmedValues, [name]: fields[name] }),
    resetForm(savedInvoice) {
      form.reset(createFormValues(savedInvoice), {
        keepDirtyValues: false,
        keepIsSubmitted: false,
      });
      setConfirmedValues({});
    },
  };
}
