import { groupBy, type ErrorCode } from '@shipiao/domain';

import { createDuplicateFileError, findLinksByHash, type FileLink } from './file-links';
import { saveUpload } from '../files/save-upload';
import { computeSha256 } from '../sha256';

import type { ServerContext } from '../context';
import type { UserScope } from '../database/user-transaction';
import type { RecognizedInvoice } from '@shipiao/recognition';

type StoredFile = Pick<FileLink, 'fileKey' | 'sha256'>;

/** An invoice as recognized in one document. A ZIP or a mail can hold several copies of it. */
export interface InvoiceCopy extends RecognizedInvoice {
  documentLink: FileLink;
  /** The ZIP that the document was unpacked from. */
  archiveLink: FileLink | null;
}

interface FileRecognition {
  copies: InvoiceCopy[];
  /** The error code of each ZIP entry that could not be read. */
  skippedEntryCodes: ErrorCode[];
}

/** Rejects a repeated upload, unless some of the invoices in it have been deleted since. */
async function assertNotImported(scope: UserScope, { fileKey, sha256 }: StoredFile): Promise<void> {
  const links = await findLinksByHash(scope, [sha256]);
  // Links to `fileKey` itself come from a concurrent retry of the same request.
  const otherLinks = links.filter((link) => link.fileKey !== fileKey);
  const [firstLink] = otherLinks;
  if (firstLink && otherLinks.length >= firstLink.invoiceCount) {
    throw createDuplicateFileError(firstLink.invoiceId);
  }
}

function createLink(
  file: StoredFile,
  invoice: RecognizedInvoice,
  invoicesOfFile: RecognizedInvoice[],
): FileLink {
  return {
    ...file,
    format: invoice.location.format,
    invoiceIndex: invoicesOfFile.indexOf(invoice),
    invoiceCount: invoicesOfFile.length,
  };
}

/** Stores each ZIP entry that holds an invoice as a file, so that it opens and exports alone. */
async function unpackArchive(
  context: ServerContext,
  userId: string,
  archive: StoredFile,
  invoices: RecognizedInvoice[],
): Promise<InvoiceCopy[]> {
  const invoiceGroups = [
    ...groupBy(invoices, ({ location }) => location.entryIndexes.join()).values(),
  ];
  const entries = await context.documentPool.run(
    'readArchiveFileEntries',
    context.fileStore.getPath(userId, archive.fileKey),
    invoiceGroups.map(([{ location }]) => location.entryIndexes),
  );

  const copies: InvoiceCopy[] = [];
  for (const [index, invoicesOfEntry] of invoiceGroups.entries()) {
    const content = entries[index];
    if (!content) throw new Error(`Archive ${archive.fileKey} has no entry for group ${index}`);
    const [{ fields, location }] = invoicesOfEntry;
    const extension = location.format === 'image' ? '' : `.${location.format}`;
    const fileName = `${fields.invoiceNumber ?? 'invoice'}${extension}`;
    const entry = {
      fileKey: await saveUpload(context, userId, { fileName, content }),
      sha256: computeSha256(content),
    };
    for (const invoice of invoicesOfEntry) {
      copies.push({
        ...invoice,
        location: { ...invoice.location, entryIndexes: [] },
        documentLink: createLink(entry, invoice, invoicesOfEntry),
        archiveLink: { ...createLink(archive, invoice, invoices), format: 'zip' },
      });
    }
  }
  return copies;
}

/** Recognizes the invoices in a stored file. The hash is checked first, because OCR is costly. */
export async function recognizeFile(
  context: ServerContext,
  userId: string,
  { fileKey, allowUnrecognized = false }: { fileKey: string; allowUnrecognized?: boolean },
): Promise<FileRecognition> {
  const { db, fileStore, recognitionPool } = context;
  const file = { fileKey, sha256: computeSha256(await fileStore.read(userId, fileKey)) };
  await assertNotImported({ db, userId }, file);

  const { invoices, skippedEntryCodes } = await recognitionPool.run(
    'recognizeInvoices',
    fileStore.getPath(userId, fileKey),
    allowUnrecognized,
  );
  const isArchive = invoices.some(({ location }) => location.entryIndexes.length > 0);
  const copies = isArchive
    ? await unpackArchive(context, userId, file, invoices)
    : invoices.map((invoice) => ({
        ...invoice,
        documentLink: createLink(file, invoice, invoices),
        archiveLink: null,
      }));
  return { copies, skippedEntryCodes };
}
