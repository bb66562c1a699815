import { router } from 'expo-router';

/** The `folderId` route parameter that stands for Unfiled. */
export const UNFILED_ROUTE_ID = 'unfiled';

/** A null `folderId` opens Unfiled. */
export function openFolder(folderId: string | null): void {
  router.navigate({
    pathname: '/folders/[folderId]',
    params: { folderId: folderId ?? UNFILED_ROUTE_ID },
  });
}
