import { accountEndpoints } from '@shipiao/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSignOut } from '@/features/auth/hooks/use-sign-out';
import { useApi } from '@/providers/session-context';

export function useDeleteAccount(): UseMutationResult<undefined, Error, void> {
  const api = useApi();
  const { clearLocalSession } = useSignOut();
  return useMutation({
    mutationFn: () => api.request(accountEndpoints.delete),
    onSuccess: clearLocalSession,
  });
}
