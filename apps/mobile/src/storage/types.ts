export interface SecureStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type CacheEntry = [key: string, value: string];

/** Large string values that can be fetched from the server again. */
export interface CacheStorage {
  getItem(key: string): Promise<string | null>;
  /** Writes `entries` in order and stops at the first failure. */
  setItems(entries: CacheEntry[]): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

/** Receives the transferred fraction, from 0 to 1. */
export type ProgressListener = (progress: number) => void;

interface DownloadOptions {
  headers: Record<string, string>;
  onProgress?: ProgressListener;
}

/**
 * Files addressed by relative path. URIs must not be persisted: iOS relocates the app container on
 * updates, and a browser's object URLs expire with the page.
 */
export interface FileStorage {
  /** Returns null if `path` does not exist. */
  getUri(path: string): Promise<string | null>;
  getByteCount(path: string): Promise<number>;
  copyFrom(sourceUri: string, path: string): Promise<void>;
  /** Returns the file's URI. A failed download leaves no file at `path`. */
  download(url: string, path: string, options: DownloadOptions): Promise<string>;
  remove(path: string): Promise<void>;
  clear(): Promise<void>;
}
