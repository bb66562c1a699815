import { accountEndpoints, type EndpointResponse } from '@shipiao/domain';
import { create } from 'zustand';

import { secureStorage } from '@/storage/secure-storage';

const STORAGE_KEY = 'session';

export type Session = EndpointResponse<typeof accountEndpoints.signIn>;

interface SessionState {
  session: Session | null;
  /** True if the server rejected the last session's token. */
  isExpired: boolean;
}

function loadSession(): Session | null {
  try {
    const json = secureStorage.getItem(STORAGE_KEY);
    return json ? accountEndpoints.signIn.schema.response[200].parse(JSON.parse(json)) : null;
  } catch {
    // Android cannot decrypt a value after its keystore is reset. The user signs in again.
    return null;
  }
}

export const useSessionStore = create<SessionState>(() => ({
  session: loadSession(),
  isExpired: false,
}));

export async function startSession(session: Session): Promise<void> {
  await secureStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  useSessionStore.setState({ session, isExpired: false });
}

/** Does nothing if `session` was already replaced, as when a late 401 follows a new sign-in. */
export async function endSession(session: Session, { isExpired = false } = {}): Promise<void> {
  if (useSessionStore.getState().session !== session) return;
  useSessionStore.setState({ session: null, isExpired });
  await secureStorage.removeItem(STORAGE_KEY);
}
