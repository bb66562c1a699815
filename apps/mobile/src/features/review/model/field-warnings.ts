import {
  getLowConfidenceFields,
  hasTaxIdChecksumError,
  type Invoice,
  type InvoiceFieldName,
  type InvoiceFields,
} from '@shipiao/domain';

type FieldWarning = 'lowConfidence' | 'checksumMismatch';

/** Iterates in the order of the form. */
export type FieldWarnings = ReadonlyMap<InvoiceFieldName, FieldWarning>;

interface WarningInputs {
  invoice: InvoiceFields & Pick<Invoice, 'ocrConfidence'>;
  /** The form's current values. */
  fields: InvoiceFields;
  /** A confirmation applies to the value that the field had at the time. */
  confirmedValues: Partial<InvoiceFields>;
  /** Verified or locked fields, which have no warning unless they are edited. */
  exemptFields: InvoiceFieldName[];
  fieldOrder: InvoiceFieldName[];
}

function hasChecksumMismatch(name: InvoiceFieldName, fields: InvoiceFields): boolean {
  return (
    (name === 'sellerTaxId' || name === 'buyerTaxId') && hasTaxIdChecksumError(fields[name] ?? '')
  );
}

export function getFieldWarnings({
  invoice,
  fields,
  confirmedValues,
  exemptFields,
  fieldOrder,
}: WarningInputs): FieldWarnings {
  const lowConfidenceFields = getLowConfidenceFields(invoice.ocrConfidence);
  const warnings = new Map<InvoiceFieldName, FieldWarning>();
  for (const name of fieldOrder) {
    const isEdited = fields[name] !== invoice[name];
    if (confirmedValues[name] === fields[name]) continue;
    if (exemptFields.includes(name) && !isEdited) continue;

    if (hasChecksumMismatch(name, fields)) {
      warnings.set(name, 'checksumMismatch');
    } else if (lowConfidenceFields.includes(name) && !isEdited) {
      warnings.set(name, 'lowConfidence');
    }
  }
  return warnings;
}

/** Returns the first field with a warning after `currentName`, wrapping around to the top. */
export function findNextWarning(
  warnings: FieldWarnings,
  fieldOrder: InvoiceFieldName[],
  currentName: InvoiceFieldName | null,
): InvoiceFieldName | undefined {
  const startIndex = currentName === null ? 0 : fieldOrder.indexOf(currentName) + 1;
  return [...fieldOrder.slice(startIndex), ...fieldOrder].find((name) => warnings.has(name));
}
