import { useQuery } from '@tanstack/react-query';

import { uploadStorage } from '@/storage/file-storage';

import type { UploadItem } from '../upload-item';

/** Returns null for a document, and while the URI is loading. */
export function useUploadPhotoUri(item: UploadItem): string | null {
  const { data } = useQuery({
    queryKey: ['upload-photo', item.id],
    queryFn: () => uploadStorage.getUri(item.id),
    enabled: item.isPhoto,
    meta: { isTransient: true },
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
  return data ?? null;
}
