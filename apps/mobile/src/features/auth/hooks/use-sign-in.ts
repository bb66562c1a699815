import { accountEndpoints } from '@shipiao/domain';
import { useState } from 'react';

import { useAppServices, type AppServices } from '@/services/app-services';
import { startSession } from '@/stores/session-store';

interface SignIn {
  signIn: () => Promise<void>;
  isPending: boolean;
  error: Error | null;
}

async function createSession({
  requestAppleCredential,
  createApiClient,
}: AppServices): Promise<void> {
  const credential = await requestAppleCredential();
  if (!credential) return;
  await startSession(
    await createApiClient().request(accountEndpoints.signIn, { body: credential }),
  );
}

export function useSignIn(): SignIn {
  const services = useAppServices();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<Error | null>(null);

  async function signIn(): Promise<void> {
    setError(null);
    setIsPending(true);
    await createSession(services).catch(setError);
    setIsPending(false);
  }

  return { signIn, isPending, error };
}
