import { onlineManager, useQuery } from '@tanstack/react-query';

import { useSessionScope } from '@/providers/session-context';
import { useIsOnline } from '@/services/connectivity';
import { openLocalFile, printLocalFile, shareLocalFile } from '@/services/file-actions';

import { sanitizeFileName } from '../file-name';

import type { ApiClient, DownloadTarget, LocalFile } from '@/services/api/api-client';
import type { ProgressListener } from '@/storage/types';

export interface CachedImage {
  uri: string | undefined;
  /** The device is offline and the image was never downloaded. */
  isUnavailable: boolean;
  error: Error | null;
  retry: () => void;
}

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

/** The bytes behind an API path never change, so a cached file needs no revalidation. */
async function loadFile(api: ApiClient, apiPath: string, target: DownloadTarget): Promise<string> {
  return (await target.storage.getUri(target.path)) ?? api.downloadFile(apiPath, target);
}

export function useCachedImage(apiPath: string): CachedImage {
  const { api, downloadStorage: storage } = useSessionScope();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery({
    queryKey: ['cached-image', apiPath],
    queryFn: () =>
      loadFile(api, apiPath, { storage, path: `images/${apiPath.replace(/\W/g, '_')}.jpg` }),
    meta: { isTransient: true },
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: (retryCount) => retryCount === 0 && onlineManager.isOnline(),
    // The URI is looked up again on the next mount, in case the system purged the file.
    gcTime: 0,
  });
  return {
    uri: data,
    isUnavailable: error !== null && !isOnline,
    error: isOnline ? error : null,
    retry: () => void refetch(),
  };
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
