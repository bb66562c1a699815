import { createContext, use } from 'react';

import type { SessionScope } from './session-scope';
import type { ApiClient } from '@/services/api/api-client';
import type { User } from '@shipiao/domain';

export const SessionContext = createContext<SessionScope | null>(null);

export function useSessionScope(): SessionScope {
  const scope = use(SessionContext);
  if (!scope) throw new Error('useSessionScope must be called inside <SessionProvider>');
  return scope;
}

export function useApi(): ApiClient {
  return useSessionScope().api;
}

export function useCurrentUser(): User {
  return useSessionScope().session.user;
}
