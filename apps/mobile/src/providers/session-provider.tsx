import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';

import { useAppServices } from '@/services/app-services';

import { SessionContext } from './session-context';
import { createSessionScope } from './session-scope';
import { SessionTasks } from './session-tasks';

import type { Session } from '@/stores/session-store';

interface SessionProviderProps {
  /** Read at mount only: key this component by the token. */
  session: Session;
  children: ReactNode;
}

export function SessionProvider({ session, children }: SessionProviderProps): ReactNode {
  const { createApiClient } = useAppServices();
  const [scope] = useState(() => createSessionScope(session, createApiClient));
  return (
    <SessionContext value={scope}>
      <PersistQueryClientProvider client={scope.queryClient} persistOptions={scope.persistOptions}>
        <SessionTasks />
        {children}
      </PersistQueryClientProvider>
    </SessionContext>
  );
}
