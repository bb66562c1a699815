import { groupBy } from '@shipiao/domain';

import { createInvoiceBaseName, EXPORT_TITLES } from './file-names';
import { listOriginalFiles } from '../invoices/invoice-files';
import { getCertificateFileKeys } from '../verification/record-repository';

import type { ArchiveEntry } from './stream-archive';
import type { ServerContext } from '../context';
import type { DocumentInvoice } from '../pdf/document-invoice';

type OriginalFile = Awaited<ReturnType<typeof listOriginalFiles>>[number];

function getExtension({ format, mediaType }: OriginalFile): string {
  if (format !== 'image') return format;
  return mediaType === 'image/jpeg' ? 'jpg' : mediaType.replace('image/', '');
}

/** Lists every archived file of `invoices`. A file that holds several of them is listed once. */
export async function listOriginalEntries(
  { db, fileStore }: ServerContext,
  userId: string,
  invoices: DocumentInvoice[],
): Promise<ArchiveEntry[]> {
  const invoiceIds = invoices.map(({ id }) => id);
  const files = await listOriginalFiles({ db, userId }, invoiceIds);
  const filesByInvoiceId = groupBy(files, ({ invoiceId }) => invoiceId);
  const links = invoices.flatMap(
    (invoice) => filesByInvoiceId.get(invoice.id)?.map((file) => ({ ...file, invoice })) ?? [],
  );
  return Array.from(groupBy(links, ({ fileKey }) => fileKey).values(), (linksToFile) => {
    const [file] = linksToFile;
    const suffix = linksToFile.length > 1 ? `_等${linksToFile.length}张` : '';
    return {
      baseName: `${createInvoiceBaseName(file.invoice)}${suffix}`,
      extension: getExtension(file),
      source: { path: fileStore.getPath(userId, file.fileKey) },
    };
  });
}

export async function listCertificateEntries(
  { db, fileStore }: ServerContext,
  userId: string,
  invoices: DocumentInvoice[],
): Promise<ArchiveEntry[]> {
  const invoiceIds = invoices.map(({ id }) => id);
  const fileKeys = await getCertificateFileKeys({ db, userId }, invoiceIds);
  return invoices.flatMap((invoice) => {
    const fileKey = fileKeys.get(invoice.id);
    if (fileKey === undefined) return [];
    return {
      baseName: `${createInvoiceBaseName(invoice)}_${EXPORT_TITLES.certificates}`,
      extension: 'pdf',
      source: { path: fileStore.getPath(userId, fileKey) },
    };
  });
}
