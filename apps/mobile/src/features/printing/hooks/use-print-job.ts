import { printEndpoints, type GeneratedFile } from '@shipiao/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/providers/session-context';

/** Creates the merged PDF once per visit to the screen, because the file expires on the server. */
export function usePrintJob(invoiceIds: string[]): UseQueryResult<GeneratedFile> {
  const api = useApi();
  return useQuery({
    queryKey: ['print-job', invoiceIds],
    queryFn: () => api.request(printEndpoints.create, { body: { invoiceIds } }),
    staleTime: 'static',
    gcTime: 0,
    retry: false,
    meta: { isTransient: true },
  });
}
