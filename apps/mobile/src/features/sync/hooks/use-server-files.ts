import { onlineManager, useQuery } from '@tanstack/react-query';

import { useSessionScope } from '@/providers/session-context';
import { useIsOnline } from '@/services/connectivity';
import { openLocalFile, printLocalFile, shareLocalFile } from '@/services/file-actions';

import { sanitizeFileName } from '../file-name';

import type { SessionScope } from '@/providers/session-scope';
import type { LocalFile } from '@/services/api/api-client';

export interface CachedImage {
  uri: string | undefined;
  isLoading: boolean;
  /** The device is offline and the image was never downloaded. */
  isUnavailable: boolean;
  error: Error | null;
  retry: () => void;
}

type FileAction<Result> = (fileKey: string, fileName: string) => Promise<Result>;

interface ServerFiles {
  /** Returns the local URI. */
  downloadFile: FileAction<string>;
  shareFile: FileAction<void>;
  printFile: FileAction<void>;
  openFile: FileAction<void>;
}

/** The bytes behind an API path never change, so a cached file needs no revalidation. */
async function loadFile(scope: SessionScope, apiPath: string, path: string): Promise<string> {
  const cachedUri = await scope.downloadStorage.getUri(path);
  return cachedUri ?? scope.api.downloadFile(apiPath, scope.downloadStorage, path);
}

export function useCachedImage(apiPath: string): CachedImage {
  const scope = useSessionScope();
  const isOnline = useIsOnline();
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['cached-image', apiPath],
    queryFn: () => loadFile(scope, apiPath, `images/${apiPath.replace(/\W/g, '_')}.jpg`),
    meta: { isTransient: true },
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: (retryCount) => retryCount === 0 && onlineManager.isOnline(),
    // The URI is looked up again on the next mount, in case the system purged the file.
    gcTime: 0,
  });
  return {
    uri: data,
    isLoading: isPending,
    isUnavailable: error !== null && !isOnline,
    error: isOnline ? error : null,
    retry: () => void refetch(),
  };
}

export function useServerFiles(): ServerFiles {
  const scope = useSessionScope();

  async function loadNamedFile(fileKey: string, fileName: string): Promise<LocalFile> {
    // Share targets display the last path segment.
    const name = sanitizeFileName(fileName);
    return { uri: await loadFile(scope, `/files/${fileKey}`, `files/${fileKey}/${name}`), name };
  }

  return {
    downloadFile: async (fileKey, fileName) => (await loadNamedFile(fileKey, fileName)).uri,
    shareFile: (fileKey, fileName) => loadNamedFile(fileKey, fileName).then(shareLocalFile),
    printFile: (fileKey, fileName) => loadNamedFile(fileKey, fileName).then(printLocalFile),
    openFile: (fileKey, fileName) => loadNamedFile(fileKey, fileName).then(openLocalFile),
  };
}
