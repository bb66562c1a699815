import { onlineManager, useQuery } from '@tanstack/react-query';

import { useSessionScope } from '@/providers/session-context';
import { useIsOnline } from '@/services/connectivity';

import { loadFile } from '../load-file';

export interface CachedImage {
  uri: string | undefined;
  /** The device is offline and the image was never downloaded. */
  isUnavailable: boolean;
  error: Error | null;
  retry: () => void;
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
