import { invoiceEndpoints, type FieldBoxes } from '@shipiao/domain';
import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/providers/session-context';

/** Loads where each field was read. Boxes never change, and stay cached like the preview. */
export function useFieldBoxes(invoiceId: string): FieldBoxes {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['field-boxes', invoiceId],
    queryFn: async () =>
      (await api.request(invoiceEndpoints.get, { params: { id: invoiceId } })).fieldBoxes,
    staleTime: 'static',
  });
  return data ?? {};
}
