import { invoiceEndpoints, type Invoice } from '@shipiao/domain';
import { useEffect, useEffectEvent } from 'react';

import { useSessionScope } from '@/providers/session-context';
import { useIsOnline } from '@/services/connectivity';

/** Clears the New mark of a mailed invoice. After a failure it stays until the next opening. */
export function useClearNewMark({ id, isNew }: Invoice): void {
  const { api, invoiceStore } = useSessionScope();
  const isOnline = useIsOnline();

  const clearMark = useEffectEvent(() => {
    if (!isNew) return;
    const fields = { isNew: false } as const;
    void Promise.allSettled([
      invoiceStore.updateOptimistically([{ invoiceIds: [id], fields }], () =>
        api.request(invoiceEndpoints.update, { params: { id }, body: fields }),
      ),
    ]);
  });

  useEffect(() => {
    if (isOnline) clearMark();
  }, [isOnline]);
}
