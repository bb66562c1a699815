import { useSessionScope } from '@/providers/session-context';
import { openLocalFile, printLocalFile, shareLocalFile } from '@/services/file-actions';

import { sanitizeFileName } from '../file-name';
import { loadFile } from '../load-file';

import type { LocalFile } from '@/services/api/api-client';
import type { ProgressListener } from '@/storage/types';

type FileAction = (fileKey: string, fileName: string) => Promise<void>;

interface ServerFiles {
  /** Returns the local URI. */
  downloadFile: (
    fileKey: string,
    fileName: string,
    onProgress?: ProgressListener,
  ) => Promise<string>;
  shareFile: FileAction;
  printFile: FileAction;
  openFile: FileAction;
}

export function useServerFiles(): ServerFiles {
  const { api, downloadStorage: storage } = useSessionScope();

  async function loadNamedFile(
    fileKey: string,
    fileName: string,
    onProgress?: ProgressListener,
  ): Promise<LocalFile> {
    // Share targets display the last path segment.
    const name = sanitizeFileName(fileName);
    const target = { storage, path: `files/${fileKey}/${name}`, onProgress };
    return { uri: await loadFile(api, `/files/${fileKey}`, target), name };
  }

  return {
    downloadFile: async (...parameters) => (await loadNamedFile(...parameters)).uri,
    shareFile: (fileKey, fileName) => loadNamedFile(fileKey, fileName).then(shareLocalFile),
    printFile: (fileKey, fileName) => loadNamedFile(fileKey, fileName).then(printLocalFile),
    openFile: (fileKey, fileName) => loadNamedFile(fileKey, fileName).then(openLocalFile),
  };
}
