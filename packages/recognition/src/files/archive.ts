import {
  detectFormat,
  DocumentError,
  MAX_ARCHIVE_DEPTH,
  MAX_ARCHIVE_ENTRY_COUNT,
  openZip,
  type UnpackQuota,
  type ZipEntry,
} from '@shipiao/documents';

import type { InvoiceLocation } from '../recognized-invoice';

/** Directories, and the resource forks and hidden files that macOS adds. */
const IGNORED_ENTRY_NAME = /\/$|(?:^|\/)(?:__MACOSX\/|\.[^/]*$)/;

/** The upload itself, or a file inside an uploaded ZIP. */
export interface SourceDocument extends Omit<InvoiceLocation, 'pages'> {
  bytes: Uint8Array;
}

interface UnpackContext {
  quota: UnpackQuota;
  /** Called when one entry cannot be read. Rethrowing `error` fails the whole upload. */
  onEntryError: (error: unknown) => void;
}

/** Returns the documents in `bytes`, unpacking ZIP archives, in archive order. */
export async function listDocuments(
  bytes: Uint8Array,
  context: UnpackContext,
  entryIndexes: number[] = [],
): Promise<SourceDocument[]> {
  const format = await detectFormat(bytes);
  if (format !== 'zip') return [{ bytes, format, entryIndexes }];
  if (entryIndexes.length >= MAX_ARCHIVE_DEPTH) {
    throw new DocumentError(
      'archive_too_large',
      `The ZIP nests archives deeper than the limit of ${MAX_ARCHIVE_DEPTH} levels.`,
    );
  }

  const documents: SourceDocument[] = [];
  for (const [index, entry] of (await openZip(bytes, context.quota)).entries()) {
    if (IGNORED_ENTRY_NAME.test(entry.name)) continue;
    try {
      documents.push(
        ...(await listDocuments(await entry.read(), context, [...entryIndexes, index])),
      );
    } catch (error) {
      context.onEntryError(error);
    }
    if (documents.length > MAX_ARCHIVE_ENTRY_COUNT) {
      throw new DocumentError(
        'archive_too_large',
        `The nested archives hold more than the limit of ${MAX_ARCHIVE_ENTRY_COUNT} files.`,
      );
    }
  }
  return documents;
}

/** Returns the file that each `InvoiceLocation.entryIndexes` value points to. */
export function readArchiveEntries(
  bytes: Uint8Array,
  entryIndexesList: number[][],
): Promise<Uint8Array[]> {
  const readEntry = createEntryReader(bytes);
  return Promise.all(entryIndexesList.map(readEntry));
}

/** The returned function opens each nested archive only once. */
export function createEntryReader(
  bytes: Uint8Array,
): (entryIndexes: number[]) => Promise<Uint8Array> {
  const archivesByPath = new Map<string, Promise<ZipEntry[]>>();

  return async function readEntry(entryIndexes): Promise<Uint8Array> {
    const entryIndex = entryIndexes.at(-1);
    if (entryIndex === undefined) return bytes;

    const parentIndexes = entryIndexes.slice(0, -1);
    const archive =
      archivesByPath.get(parentIndexes.join()) ?? readEntry(parentIndexes).then(openZip);
    archivesByPath.set(parentIndexes.join(), archive);
    const entry = (await archive)[entryIndex];
    if (!entry)
      throw new RangeError(`entryIndexes [${entryIndexes.join()}] is not in the archive.`);
    return entry.read();
  };
}
