import { printEndpoints, type EndpointResponse } from '@shipiao/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/providers/session-context';

type PdfDocument = EndpointResponse<typeof printEndpoints.countPages>;

export function usePdfDocument(fileKey: string): UseQueryResult<PdfDocument> {
  const api = useApi();
  return useQuery({
    queryKey: ['pdf-document', fileKey],
    queryFn: () => api.request(printEndpoints.countPages, { params: { key: fileKey } }),
    // The bytes behind a file key never change.
    staleTime: 'static',
  });
}
