import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileStorage } from './types';

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function createFileStorage(root: Directory): FileStorage {
  function prepareDestination(path: string): File {
    const file = new File(root, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    async getUri(path) {
      const file = new File(root, path);
      return file.exists ? file.uri : null;
    },
    getByteCount: async (path) => new File(root, path).size,
    copyFrom: async (sourceUri, path) =>
      new File(sourceUri).copy(prepareDestination(path), { overwrite: true }),
    async download(url, path, { headers, onProgress }) {
      // Android streams into the target file, so an interrupted download would look complete.
      const temporaryPath = `${randomUUID()}.partial`;
      try {
        const file = await File.downloadFileAsync(url, prepareDestination(temporaryPath), {
          headers,
          onProgress: ({ bytesWritten, totalBytes }) => {
            if (totalBytes > 0) onProgress?.(bytesWritten / totalBytes);
          },
        });
        const destination = prepareDestination(path);
        await file.move(destination, { overwrite: true });
        return destination.uri;
      } finally {
        deleteIfExists(new File(root, temporaryPath));
      }
    },
    remove: async (path) => deleteIfExists(new File(root, path)),
    clear: async () => deleteIfExists(root),
  };
}

/** Deletes a copy that the camera, a picker or "Open with" made for the app. Others are kept. */
export function deleteTemporaryFile(uri: string): void {
  const isInboxCopy = Platform.OS === 'ios' && uri.includes('/Documents/Inbox/');
  if (isInboxCopy || uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
}

/** Queued uploads. The operating system never purges the document directory. */
export const uploadStorage = createFileStorage(new Directory(Paths.document, 'uploads'));

/** Previews and other downloads. The operating system may purge them when disk space is low. */
export function createDownloadStorage(userId: string): FileStorage {
  return createFileStorage(new Directory(Paths.cache, 'downloads', userId));
}
