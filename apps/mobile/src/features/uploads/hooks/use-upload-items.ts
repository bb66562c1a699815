import { useShallow } from 'zustand/react/shallow';

import { useCurrentUser } from '@/providers/session-context';

import { useUploadQueueStore } from '../upload-queue-store';

import type { UploadItem } from '../upload-item';

/** Returns the user's unfinished uploads, newest first. `folderId` null selects Unfiled. */
export function useUploadItems(folderId?: string | null): UploadItem[] {
  const user = useCurrentUser();
  return useUploadQueueStore(
    useShallow(({ items }) =>
      items
        .filter((item) => item.userId === user.id && item.state.status !== 'completed')
        .filter((item) => folderId === undefined || item.folderId === folderId)
        .reverse(),
    ),
  );
}
