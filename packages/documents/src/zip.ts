import { buffer as readStream } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';

import yauzl, { type Entry, type ZipFile } from 'yauzl';

import { DocumentError } from './errors';
import { MAX_ARCHIVE_ENTRY_COUNT, MAX_UNPACKED_BYTES, MEGABYTE } from './limits';

export interface ZipEntry {
  /** The path, with forward slashes. Non-ASCII names are unreliable: many archives use GBK. */
  name: string;
  unpackedByteCount: number;
  read(): Promise<Buffer>;
}

/** The bytes that one upload may still unpack to, shared by all archives nested in it. */
export interface UnpackQuota {
  remainingBytes: number;
}

export function createUnpackQuota(): UnpackQuota {
  return { remainingBytes: MAX_UNPACKED_BYTES };
}

function throwCorruptArchive(): never {
  throw new DocumentError('corrupt_file', 'The ZIP or OFD file is damaged or truncated.');
}

async function readEntry(zipFile: ZipFile, entry: Entry): Promise<Buffer> {
  if (entry.isEncrypted()) {
    throw new DocumentError('password_protected', 'The ZIP or OFD file is password-protected.');
  }
  // yauzl fails an entry that outgrows its declared size, but does not verify checksums.
  const bytes = await zipFile
    .openReadStreamPromise(entry)
    .then(readStream)
    .catch(throwCorruptArchive);
  return crc32(bytes) === entry.crc32 ? bytes : throwCorruptArchive();
}

async function collectEntries(zipFile: ZipFile): Promise<ZipEntry[]> {
  const entries: ZipEntry[] = [];
  for await (const entry of zipFile.eachEntry()) {
    const { generalPurposeBitFlag, fileNameRaw, extraFields } = entry;
    entries.push({
      name: yauzl.getFileNameLowLevel(generalPurposeBitFlag, fileNameRaw, extraFields, false),
      unpackedByteCount: entry.uncompressedSize,
      read: () => readEntry(zipFile, entry),
    });
  }
  return entries;
}

/** Reads the central directory only. */
export async function listZipEntries(bytes: Uint8Array): Promise<ZipEntry[]> {
  const source = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  // With decodeStrings, yauzl rejects absolute names. Some OFD writers use them, and no entry is
  // ever written to disk.
  const zipFile = await yauzl
    .fromBufferPromise(source, { decodeStrings: false })
    .catch(throwCorruptArchive);
  if (zipFile.entryCount > MAX_ARCHIVE_ENTRY_COUNT) {
    throw new DocumentError(
      'archive_too_large',
      `The archive has ${zipFile.entryCount} entries; the limit is ${MAX_ARCHIVE_ENTRY_COUNT}.`,
    );
  }
  return collectEntries(zipFile).catch(throwCorruptArchive);
}

/** Lists the entries and charges their unpacked size to `quota`. */
export async function openZip(
  bytes: Uint8Array,
  quota: UnpackQuota = createUnpackQuota(),
): Promise<ZipEntry[]> {
  const entries = await listZipEntries(bytes);
  quota.remainingBytes -= entries.reduce((sum, entry) => sum + entry.unpackedByteCount, 0);
  if (quota.remainingBytes < 0) {
    throw new DocumentError(
      'archive_too_large',
      `The archive unpacks to more than the limit of ${MAX_UNPACKED_BYTES / MEGABYTE} MB.`,
    );
  }
  return entries;
}
