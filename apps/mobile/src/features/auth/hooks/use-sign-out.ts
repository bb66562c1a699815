import { accountEndpoints } from '@shipiao/domain';

import { useUploadItems } from '@/features/uploads/hooks/use-upload-items';
import { removeUploadItems } from '@/features/uploads/upload-queue-store';
import { useSessionScope } from '@/providers/session-context';
import { endSession } from '@/stores/session-store';

interface SignOut {
  /** Signs out locally even if the server is unreachable. */
  signOut: () => Promise<void>;
  /** Deletes the token, the offline copy and unsent uploads without calling the server. */
  clearLocalSession: () => Promise<void>;
  unsentCount: number;
}

export function useSignOut(): SignOut {
  const { api, session, deleteCachedData } = useSessionScope();
  const unsentItems = useUploadItems().filter(
    ({ state }) => state.status !== 'failed' || state.errorCode !== 'duplicate_file',
  );

  async function clearLocalSession(): Promise<void> {
    await Promise.all([
      endSession(session),
      removeUploadItems((item) => item.userId === session.user.id),
      deleteCachedData(),
    ]);
  }

  async function signOut(): Promise<void> {
    await Promise.allSettled([api.request(accountEndpoints.signOut), clearLocalSession()]);
  }

  return { signOut, clearLocalSession, unsentCount: unsentItems.length };
}
