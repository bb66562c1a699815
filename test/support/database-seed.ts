import { randomInt, randomUUID } from 'node:crypto';

import {
  EMPTY_INVOICE_FIELDS,
  getDuplicateKey,
  getInitialVerifyStatus,
  invoiceSchema,
  type Invoice,
  type InvoiceFields,
} from '@shipiao/domain';
import { insertRows } from '@shipiao/server/database/rows';
import { runUserTransaction } from '@shipiao/server/database/user-transaction';
import { saveUpload } from '@shipiao/server/files/save-upload';
import { retainFiles } from '@shipiao/server/files/stored-files';
import { getInvoiceRows } from '@shipiao/server/invoices/invoice-repository';
import { updateInvoiceRelations } from '@shipiao/server/invoices/relations';
import {
  invoiceFiles,
  invoices,
  type InvoiceRow,
  type NewInvoiceRow,
} from '@shipiao/server/invoices/tables';
import { toInvoice } from '@shipiao/server/invoices/to-invoice';

import type { ServerContext } from '@shipiao/server';

const PLACEHOLDER_FILE = { fileName: 'invoice.xml', content: Buffer.from('<EInvoice/>') };

type SeedRow = Omit<NewInvoiceRow, 'userId' | 'revision'> &
  Pick<InvoiceRow, 'id' | 'duplicateKey' | 'reversedKey'>;

function createRow(fileKey: string, overrides: Partial<InvoiceRow>): SeedRow {
  const fields: InvoiceFields = {
    ...EMPTY_INVOICE_FIELDS,
    type: 'digital_ordinary',
    // The last digit keeps the fake verification source from choosing a failure.
    invoiceNumber: `25339${randomInt(1e13, 1e14)}0`,
    issueDate: '2025-06-01',
    totalAmount: 10_000,
    sellerName: '示例商贸有限公司',
    ...overrides,
  };
  return {
    id: randomUUID(),
    source: 'file',
    status: 'saved',
    savedAt: overrides.status === 'draft' ? null : new Date(),
    fileKey,
    location: {
      entryIndexes: [],
      format: 'xml',
      pages: [{ pageIndex: 0, rotationDegrees: 0, crop: null }],
    },
    ocrConfidence: {},
    fieldBoxes: {},
    verifyStatus: getInitialVerifyStatus(fields),
    duplicateKey: getDuplicateKey(fields),
    reversedKey: null,
    ...fields,
  };
}

/** Inserts one saved, valid invoice per element of `overridesList`, bypassing recognition. */
export async function seedInvoices(
  context: Pick<ServerContext, 'db' | 'fileStore'>,
  userId: string,
  overridesList: Partial<InvoiceRow>[],
): Promise<Invoice[]> {
  const placeholderKey = await saveUpload(context, userId, PLACEHOLDER_FILE);

  return runUserTransaction(context.db, userId, async (tx) => {
    // Ascending ids break ties between equal timestamps, so the first duplicate is the original.
    const ids = overridesList.map(() => randomUUID()).sort();
    const rows = ids.map((id, index) => ({
      ...createRow(placeholderKey, { id, ...overridesList[index] }),
      userId,
      revision: tx.revision,
    }));
    const links = rows.map(({ id, fileKey, location }) => ({
      userId,
      fileKey,
      invoiceId: id,
      format: location.format,
      sha256: id,
      invoiceIndex: 0,
      invoiceCount: 1,
    }));
    await retainFiles(tx, [...new Set(rows.map((row) => row.fileKey))]);
    await insertRows(tx.db, invoices, rows);
    await insertRows(tx.db, invoiceFiles, links);
    await updateInvoiceRelations(tx, rows);

    const storedIds = rows.map((row) => row.id);
    const storedRows = await getInvoiceRows(tx, storedIds);
    return storedRows.map((row) => invoiceSchema.parse(toInvoice(row)));
  });
}
