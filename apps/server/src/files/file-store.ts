import { access, constants, mkdir, open, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import writeFileAtomic from 'write-file-atomic';

export type FileContent = Uint8Array | AsyncIterable<Uint8Array>;

/** Flushes a file's content, or a directory's entries, to the disk. */
async function syncPath(targetPath: string): Promise<void> {
  const handle = await open(targetPath);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/**
 * Returns false if the directory exists. Its parent must exist: recreating the root directory of
 * an unmounted volume would put files where they disappear at the next mount.
 */
async function createDirectory(directoryPath: string): Promise<boolean> {
  try {
    await mkdir(directoryPath);
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EEXIST') return false;
    throw error;
  }
}

/**
 * Stores each file at `<rootDirectory>/<userId>/<key>`, and data derived from it in the directory
 * `<key>.cache`. Callers pass only keys that they generated or found in the database.
 */
export class FileStore {
  readonly #pendingDerivations = new Map<string, Promise<Buffer>>();

  constructor(private readonly rootDirectory: string) {}

  /** Creates the root directory, and rejects if it is not writable. */
  async initialize(): Promise<void> {
    await mkdir(this.rootDirectory, { recursive: true });
    await access(this.rootDirectory, constants.W_OK);
  }

  getPath(userId: string, key: string): string {
    return path.join(this.rootDirectory, userId, key);
  }

  async getSize(userId: string, key: string): Promise<number> {
    return (await stat(this.getPath(userId, key))).size;
  }

  read(userId: string, key: string): Promise<Buffer> {
    return readFile(this.getPath(userId, key));
  }

  /** Resolves once the file would survive a power failure. */
  async write(userId: string, key: string, content: FileContent): Promise<void> {
    const filePath = this.getPath(userId, key);
    const userDirectory = path.dirname(filePath);
    const isNewDirectory = await createDirectory(userDirectory);
    await writeFile(filePath, content, { flag: 'wx', mode: 0o600 });
    await Promise.all([syncPath(filePath), syncPath(userDirectory)]);
    if (isNewDirectory) await syncPath(this.rootDirectory);
  }

  /** Returns cached data derived from a file. Concurrent calls share one `createContent` call. */
  readOrCreateDerived(
    userId: string,
    key: string,
    name: string,
    createContent: () => Promise<Uint8Array>,
  ): Promise<Buffer> {
    const cachePath = path.join(this.#getCacheDirectory(userId, key), name);
    let derivation = this.#pendingDerivations.get(cachePath);
    if (!derivation) {
      derivation = readFile(cachePath)
        .catch(async () => {
          const content = Buffer.from(await createContent());
          // The cache is optional: previews keep working on a full or read-only disk.
          await this.#writeDerived(userId, key, cachePath, content).catch(() => undefined);
          return content;
        })
        .finally(() => this.#pendingDerivations.delete(cachePath));
      this.#pendingDerivations.set(cachePath, derivation);
    }
    return derivation;
  }

  async delete(userId: string, key: string): Promise<void> {
    await this.#removePath(this.getPath(userId, key));
    await this.#removePath(this.#getCacheDirectory(userId, key));
  }

  async deleteUserDirectory(userId: string): Promise<void> {
    await this.#removePath(path.join(this.rootDirectory, userId));
  }

  async #removePath(targetPath: string): Promise<void> {
    // While the root directory is missing, a missing path does not mean that it was deleted.
    await access(this.rootDirectory);
    await rm(targetPath, { force: true, recursive: true });
  }

  #getCacheDirectory(userId: string, key: string): string {
    return `${this.getPath(userId, key)}.cache`;
  }

  async #writeDerived(
    userId: string,
    key: string,
    cachePath: string,
    content: Buffer,
  ): Promise<void> {
    // Rejects if the file was deleted during rendering, so that no cache entry outlives it.
    await stat(this.getPath(userId, key));
    await createDirectory(path.dirname(cachePath));
    await writeFileAtomic(cachePath, content, { mode: 0o600 });
  }
}
