import { verificationEndpoints, type Invoice, type VerificationResult } from '@shipiao/domain';
import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/providers/session-context';

export const VERIFICATION_QUERY_KEY = ['verification'];

/** Returns the details behind `invoice.verifyStatus`, or undefined until they have loaded. */
export function useVerificationResult(invoice: Invoice): VerificationResult | undefined {
  const api = useApi();
  const { data: result } = useQuery({
    queryKey: [...VERIFICATION_QUERY_KEY, invoice.id, invoice.verifyStatus, invoice.verifiedAt],
    queryFn: () => api.request(verificationEndpoints.getResult, { params: { id: invoice.id } }),
    enabled: invoice.status === 'saved' && invoice.verifyStatus !== 'not_verifiable',
  });
  // The server can be ahead of the synced invoice; details of another status would contradict it.
  return result?.verifyStatus === invoice.verifyStatus ? result : undefined;
}
