import { createReadStream, type ReadStream } from 'node:fs';
import { PassThrough } from 'node:stream';

import { ZipFile } from 'yazl';

// Reads a typical photo in one call instead of in several of the default 64 KiB.
const READ_CHUNK_BYTES = 512 * 1024;

export interface ArchiveEntry {
  baseName: string;
  extension: string;
  source: { path: string } | { bytes: Uint8Array };
}

/** Appends " (2)", " (3)" and so on to repeats. Case is ignored, as on Windows and macOS. */
function reserveName(usedNames: Set<string>, { baseName, extension }: ArchiveEntry): string {
  let name = `${baseName}.${extension}`;
  for (let copyNumber = 2; usedNames.has(name.toLowerCase()); copyNumber += 1) {
    name = `${baseName} (${copyNumber}).${extension}`;
  }
  usedNames.add(name.toLowerCase());
  return name;
}

/** Yields a ZIP of `entries` with one file open at a time, so memory does not grow with its size. */
export async function* streamArchive(entries: ArchiveEntry[]): AsyncGenerator<Uint8Array> {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  const abortOutput = (error: Error): PassThrough => output.destroy(error);
  zipFile.on('error', abortOutput);

  const usedNames = new Set<string>();
  let openFile: ReadStream | undefined;
  for (const entry of entries) {
    const { source } = entry;
    const name = reserveName(usedNames, entry);
    if ('bytes' in source) {
      zipFile.addBuffer(Buffer.from(source.bytes), name);
    } else {
      // Photos, PDF and OFD are compressed already.
      zipFile.addReadStreamLazy(name, { compress: false }, (callback) => {
        openFile = createReadStream(source.path, { highWaterMark: READ_CHUNK_BYTES }).on(
          'error',
          abortOutput,
        );
        callback(null, openFile);
      });
    }
  }
  zipFile.end();

  try {
    yield* output;
  } finally {
    // yazl leaves its input open when the consumer stops early, as on a full disk.
    openFile?.destroy();
  }
}
