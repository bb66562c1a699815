import { selectExportInvoices, type ExportRequest, type GeneratedFile } from '@shipiao/domain';
import { and, gte, isNull, lte, or } from 'drizzle-orm';

import { listCertificateEntries, listOriginalEntries } from './archive-entries';
import { createExportBaseName, EXCLUSION_LIST_TITLE } from './file-names';
import { findDocumentInvoices } from './find-document-invoices';
import { saveGeneratedFile } from './save-generated-file';
import { streamArchive } from './stream-archive';
import { isAnyOf } from '../database/conditions';
import { createNotFoundError } from '../http/api-error';
import { invoices } from '../invoices/tables';

import type { ServerContext } from '../context';
import type { UserScope } from '../database/user-transaction';
import type { DocumentInvoice } from '../pdf/document-invoice';

async function findCandidates(
  scope: UserScope,
  { invoiceIds, from, to }: ExportRequest,
): Promise<DocumentInvoice[]> {
  if (!invoiceIds) {
    // Narrowing here lets an account above the size limit export one period at a time.
    const isInRange = and(
      from ? gte(invoices.issueDate, from) : undefined,
      to ? lte(invoices.issueDate, to) : undefined,
    );
    return findDocumentInvoices(scope, isInRange && or(isInRange, isNull(invoices.issueDate)));
  }
  const candidates = await findDocumentInvoices(scope, isAnyOf(invoices.id, invoiceIds));
  const foundIds = new Set(candidates.map(({ id }) => id));
  const missingId = invoiceIds.find((id) => !foundIds.has(id.toLowerCase()));
  if (missingId) throw createNotFoundError('Invoice', missingId);
  return candidates;
}

export async function createExport(
  context: ServerContext,
  userId: string,
  request: ExportRequest,
): Promise<GeneratedFile> {
  const { content } = request;
  const candidates = await findCandidates({ db: context.db, userId }, request);
  const selection = selectExportInvoices(candidates, request);
  const baseName = createExportBaseName(request);
  const renderWorkbook = (): Promise<Uint8Array> =>
    context.documentPool.run('renderExportWorkbook', content, selection);

  if (content === 'passenger_deduction' || content === 'vat_deduction') {
    const workbook = await renderWorkbook();
    return saveGeneratedFile(context, userId, { baseName, extension: 'xlsx', content: workbook });
  }

  const listEntries = content === 'originals' ? listOriginalEntries : listCertificateEntries;
  const entries = await listEntries(context, userId, selection.included);
  if (selection.excluded.length > 0) {
    const source = { bytes: await renderWorkbook() };
    entries.push({ baseName: EXCLUSION_LIST_TITLE, extension: 'xlsx', source });
  }
  const archive = streamArchive(entries);
  return saveGeneratedFile(context, userId, { baseName, extension: 'zip', content: archive });
}
