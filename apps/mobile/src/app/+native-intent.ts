import { AUTH_RETURN_URL } from '@/features/auth/auth-return-url';
import { receiveSharedFiles } from '@/features/import/receive-shared-files';
import { useSessionStore } from '@/stores/session-store';

/** Maps a URL that the system opened the app with to a route. Null stays on the current screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  // Android also delivers the sign-in redirect as a link. The pending auth session consumes it.
  if (path.startsWith(AUTH_RETURN_URL)) return null;

  const batchId = receiveSharedFiles(path);
  if (batchId === null) return path;
  return useSessionStore.getState().session ? `/review/batch/${batchId}` : '/sign-in';
}
