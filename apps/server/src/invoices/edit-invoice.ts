import {
  getDuplicateKey,
  INVOICE_FIELD_NAMES,
  isRedInvoice,
  validateInvoiceFields,
  type FieldConfidence,
  type InvoiceFieldName,
  type InvoiceFields,
  type InvoiceUpdate,
} from '@shipiao/domain';

import { getInvoiceRow, updateInvoices } from './invoice-repository';
import { updateInvoiceRelations } from './relations';
import { assertFolderExists } from '../folders/folders';
import { ApiError } from '../http/api-error';
import { handleInvoiceEdit } from '../reimbursements/invoice-hooks';
import { updateVerificationAfterEdit } from '../verification/invoice-hooks';

import type { InvoiceRow } from './tables';
import type { ServerContext } from '../context';
import type { UserTransaction } from '../database/user-transaction';

/** The columns that duplicates and reversals are computed from. */
const RELATION_COLUMN_NAMES = ['duplicateKey', 'reversedKey', 'savedAt'] as const;

function assertValidFields(fields: InvoiceFields): void {
  const fieldErrors = validateInvoiceFields(fields);
  const invalidNames = Object.keys(fieldErrors);
  if (invalidNames.length === 0) return;
  throw new ApiError('validation_failed', `Invalid fields: ${invalidNames.join(', ')}`, {
    fields: fieldErrors,
  });
}

function createFullConfidence(fieldNames: InvoiceFieldName[]): FieldConfidence {
  return Object.fromEntries(fieldNames.map((name) => [name, 1]));
}

/** Applies an edit, with its effects on verification, duplicates and the reimbursement. */
export async function editInvoice(
  context: ServerContext,
  tx: UserTransaction,
  id: string,
  { confirmedFields = [], ...changes }: InvoiceUpdate,
): Promise<InvoiceRow> {
  const before = await getInvoiceRow(tx, id);
  const edited = { ...before, ...changes };
  const editedNames = INVOICE_FIELD_NAMES.filter((name) => edited[name] !== before[name]);
  if (edited.status === 'saved') assertValidFields(edited);
  if (edited.folderId !== before.folderId) await assertFolderExists(tx, edited.folderId);
  await handleInvoiceEdit(tx, before, edited);

  const values = {
    ...changes,
    savedAt: before.savedAt ?? (edited.status === 'saved' ? new Date() : null),
    duplicateKey: getDuplicateKey(edited),
    reversedKey: isRedInvoice(before) && !isRedInvoice(edited) ? null : before.reversedKey,
    ocrConfidence: {
      ...before.ocrConfidence,
      ...createFullConfidence([...editedNames, ...confirmedFields]),
    },
  };
  await updateInvoices(tx, [id], values);

  const after = { ...before, ...values };
  await updateVerificationAfterEdit(context, tx, { before, after });
  if (RELATION_COLUMN_NAMES.some((name) => after[name] !== before[name])) {
    await updateInvoiceRelations(tx, [before, after]);
  }
  return getInvoiceRow(tx, id);
}
