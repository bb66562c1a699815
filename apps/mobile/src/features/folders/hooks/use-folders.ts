import { folderEndpoints, type Folder } from '@shipiao/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getQueryLoadState } from '@/components/query-load-state';
import { useTranslations } from '@/i18n';
import { useApi } from '@/providers/session-context';

import { FOLDERS_KEY } from '../folder-repository';
import { folderTranslations } from '../translations';

import type { LoadState } from '@/components/data-boundary';

const NO_FOLDERS: readonly Folder[] = [];

interface FoldersResult extends LoadState {
  /** In no particular order. */
  folders: readonly Folder[];
  /** False until the list has been fetched or restored from the cache. */
  isLoaded: boolean;
}

export function useFolders(): FoldersResult {
  const api = useApi();
  const queryClient = useQueryClient();
  // A refetch would overwrite the optimistic changes of pending writes.
  const hasNoPendingWrites = (): boolean =>
    queryClient.isMutating({ mutationKey: FOLDERS_KEY }) === 0;

  const query = useQuery({
    queryKey: FOLDERS_KEY,
    queryFn: async () => (await api.request(folderEndpoints.list)).folders,
    refetchOnMount: hasNoPendingWrites,
    refetchOnWindowFocus: hasNoPendingWrites,
  });

  return {
    ...getQueryLoadState(query),
    folders: query.data ?? NO_FOLDERS,
    isLoaded: query.data !== undefined,
  };
}

/** Returns the name of Unfiled if `folderId` is null or the folder no longer exists. */
export function useFolderName(folderId: string | null): string {
  const t = useTranslations(folderTranslations);
  const { folders } = useFolders();
  return folders.find((folder) => folder.id === folderId)?.name ?? t('unfiled');
}
