import { randomUUID } from 'node:crypto';

import { getDuplicateKey, getInitialVerifyStatus, type InvoiceSource } from '@shipiao/domain';
import { mergeInvoiceCopies } from '@shipiao/recognition';

import { findLinksByHash, getLinkId, type FileLink } from './file-links';
import { normalizeRecognition } from './normalize-recognition';
import { insertRows } from '../database/rows';
import { retainFiles } from '../files/stored-files';
import { deleteUnlinkedFiles } from '../invoices/invoice-files';
import { getInvoiceRows } from '../invoices/invoice-repository';
import { updateInvoiceRelations } from '../invoices/relations';
import {
  invoiceFiles,
  invoices,
  type InvoiceFileRow,
  type InvoiceRow,
  type NewInvoiceRow,
} from '../invoices/tables';

import type { InvoiceCopy } from './recognize-file';
import type { UserTransaction } from '../database/user-transaction';

interface DraftOptions {
  source: InvoiceSource;
  folderId: string | null;
}

type DraftRow = NewInvoiceRow & Pick<InvoiceRow, 'id' | 'duplicateKey' | 'reversedKey'>;

interface Insertions {
  drafts: DraftRow[];
  links: InvoiceFileRow[];
  /** Invoices that are not created again, because the same bytes were imported before. */
  existingIds: string[];
}

function createDraft(tx: UserTransaction, copy: InvoiceCopy, options: DraftOptions): DraftRow {
  const { fields, confidence, boxes } = normalizeRecognition(copy);
  const { reversedInvoice } = copy;
  return {
    ...fields,
    ...options,
    id: randomUUID(),
    userId: tx.userId,
    revision: tx.revision,
    status: 'draft',
    isNew: options.source === 'inbox',
    fileKey: copy.documentLink.fileKey,
    location: copy.location,
    ocrConfidence: confidence,
    fieldBoxes: boxes,
    verifyStatus: getInitialVerifyStatus(fields),
    duplicateKey: getDuplicateKey(fields),
    reversedKey: reversedInvoice && getDuplicateKey({ ...reversedInvoice, issueDate: null }),
  };
}

async function planInsertions(
  tx: UserTransaction,
  copies: InvoiceCopy[],
  options: DraftOptions,
): Promise<Insertions> {
  const hashes = copies.flatMap(({ documentLink, archiveLink }) =>
    archiveLink ? [documentLink.sha256, archiveLink.sha256] : [documentLink.sha256],
  );
  const storedLinks = await findLinksByHash(tx, hashes);
  const invoiceIdByLinkId = new Map(storedLinks.map((link) => [getLinkId(link), link.invoiceId]));
  const insertions: Insertions = { drafts: [], links: [], existingIds: [] };

  function addLink(link: FileLink | null, invoiceId: string): void {
    if (link === null || invoiceIdByLinkId.has(getLinkId(link))) return;
    invoiceIdByLinkId.set(getLinkId(link), invoiceId);
    insertions.links.push({ ...link, invoiceId, userId: tx.userId });
  }

  const startTime = Date.now();
  for (const [index, merged] of mergeInvoiceCopies(copies).entries()) {
    const allCopies = [merged.invoice, ...merged.copies];
    let invoiceId = allCopies
      .map((copy) => invoiceIdByLinkId.get(getLinkId(copy.documentLink)))
      .find((id) => id !== undefined);
    if (invoiceId === undefined) {
      const draft = createDraft(tx, merged.invoice, options);
      // Distinct creation times preserve the order of the invoices in the file.
      insertions.drafts.push({ ...draft, createdAt: new Date(startTime + index) });
      invoiceId = draft.id;
      for (const copy of allCopies) addLink(copy.archiveLink, invoiceId);
    } else {
      insertions.existingIds.push(invoiceId);
    }
    for (const copy of allCopies) addLink(copy.documentLink, invoiceId);
  }
  return insertions;
}

/** Creates a draft for each new invoice among `copies`, and archives every copy with its invoice. */
export async function storeInvoices(
  tx: UserTransaction,
  copies: InvoiceCopy[],
  options: DraftOptions,
): Promise<{ createdRows: InvoiceRow[]; existingIds: string[] }> {
  const { drafts, links, existingIds } = await planInsertions(tx, copies, options);
  const linkedKeys = links.map((link) => link.fileKey);
  await retainFiles(tx, linkedKeys);
  await insertRows(tx.db, invoices, drafts);
  await insertRows(tx.db, invoiceFiles, links);
  await updateInvoiceRelations(tx, drafts);

  const unpackedKeys = copies.flatMap((copy) =>
    copy.archiveLink ? copy.documentLink.fileKey : [],
  );
  await deleteUnlinkedFiles(tx, unpackedKeys);

  const draftIds = drafts.map((draft) => draft.id);
  return { createdRows: await getInvoiceRows(tx, draftIds), existingIds };
}
