import axios from 'axios';
import { clear, createStore, del, get, set } from 'idb-keyval';

import type { FileStorage } from './types';

function createFileStorage(databaseName: string): FileStorage {
  const store = createStore(databaseName, 'files');
  const objectUrls = new Map<string, string>();

  function getObjectUrl(path: string, blob: Blob): string {
    const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, objectUrl);
    return objectUrl;
  }

  function revokeObjectUrl(path: string): void {
    URL.revokeObjectURL(objectUrls.get(path) ?? '');
    objectUrls.delete(path);
  }

  return {
    async getUri(path) {
      const blob = await get<Blob>(path, store);
      return blob ? getObjectUrl(path, blob) : null;
    },
    getByteCount: async (path) => (await get<Blob>(path, store))?.size ?? 0,
    async copyFrom(sourceUri, path) {
      const response = await fetch(sourceUri);
      // A picked File only references the disk, so its bytes are copied into a new Blob.
      const type = response.headers.get('content-type') ?? '';
      await set(path, new Blob([await response.arrayBuffer()], { type }), store);
      revokeObjectUrl(path);
    },
    async download(url, path, { headers, onProgress }) {
      const { data: blob } = await axios.get<Blob>(url, {
        headers,
        responseType: 'blob',
        onDownloadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      });
      // With the storage quota exhausted, the download is still usable from memory.
      await Promise.allSettled([set(path, blob, store)]);
      return getObjectUrl(path, blob);
    },
    async remove(path) {
      revokeObjectUrl(path);
      await del(path, store);
    },
    async clear() {
      for (const path of objectUrls.keys()) revokeObjectUrl(path);
      await clear(store);
    },
  };
}

export function deleteTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

export const uploadStorage = createFileStorage('uploads');

export function createDownloadStorage(userId: string): FileStorage {
  return createFileStorage(`downloads-${userId}`);
}
