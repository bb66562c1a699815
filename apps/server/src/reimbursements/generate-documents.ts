import {
  getBeijingDate,
  getReimbursementNumber,
  type GeneratedFile,
  type Reimbursement,
} from '@shipiao/domain';
import { eq } from 'drizzle-orm';

import {
  getReimbursement,
  getReimbursementRow,
  updateReimbursementRow,
} from './reimbursement-repository';
import { assertNotPaid } from './reimbursement-state';
import { runUserTransaction, type UserScope } from '../database/user-transaction';
import { createBaseName } from '../exports/file-names';
import { findDocumentInvoices } from '../exports/find-document-invoices';
import { saveGeneratedFile } from '../exports/save-generated-file';
import { retainFiles } from '../files/stored-files';
import { ApiError } from '../http/api-error';
import { invoices } from '../invoices/tables';

import type { ServerContext } from '../context';
import type { ReimbursementDocument } from './reimbursement-document';
import type { ReimbursementRow } from './tables';

async function loadDocument(
  scope: UserScope,
  { id, title, purpose, department, createdAt }: ReimbursementRow,
): Promise<ReimbursementDocument> {
  const members = await findDocumentInvoices(scope, eq(invoices.reimbursementId, id));
  if (members.length === 0) {
    throw new ApiError('reimbursement_empty', `Reimbursement ${id} has no invoices.`);
  }
  return {
    reimbursementNumber: getReimbursementNumber({ id, createdAt: createdAt.toISOString() }),
    date: getBeijingDate(),
    title,
    purpose,
    department,
    invoices: members,
  };
}

/** Generates the PDF of a draft. Any other unpaid reimbursement already has a current PDF. */
export async function generateReimbursementPdf(
  context: ServerContext,
  userId: string,
  id: string,
): Promise<Reimbursement> {
  const scope = { db: context.db, userId };
  const renderedRow = await getReimbursementRow(scope, id);
  assertNotPaid(renderedRow);
  if (renderedRow.state !== 'draft') return getReimbursement(scope, id);

  // Rendering can take seconds, so it runs before the transaction that blocks the user's writes.
  const document = await loadDocument(scope, renderedRow);
  const { key } = await saveGeneratedFile(context, userId, {
    baseName: createBaseName(['费用报销单', document.title, document.reimbursementNumber]),
    extension: 'pdf',
    content: await context.documentPool.run('renderReimbursementPdf', document),
  });

  return runUserTransaction(context.db, userId, async (tx) => {
    const row = await getReimbursementRow(tx, id);
    if (row.contentVersion !== renderedRow.contentVersion) {
      throw new ApiError('reimbursement_changed', `Reimbursement ${id} changed during rendering.`);
    }
    // A concurrent request may have attached its PDF already; this file then expires unused.
    if (row.state === 'draft') {
      await retainFiles(tx, [key]);
      await updateReimbursementRow(tx, id, {
        state: 'generated',
        pdfFileKey: key,
        releasedInvoiceCount: 0,
      });
    }
    return getReimbursement(tx, id);
  });
}

export async function exportReimbursementSpreadsheet(
  context: ServerContext,
  userId: string,
  id: string,
): Promise<GeneratedFile> {
  const scope = { db: context.db, userId };
  const document = await loadDocument(scope, await getReimbursementRow(scope, id));
  return saveGeneratedFile(context, userId, {
    baseName: createBaseName(['报销明细', document.title, document.reimbursementNumber]),
    extension: 'xlsx',
    content: await context.documentPool.run('renderReimbursementWorkbook', document),
  });
}
