import { useEffect } from 'react';

import { useSessionScope } from '@/providers/session-context';

import { UploadWorker } from '../upload-worker';

export function useUploadWorker(): void {
  const { api, session, invoiceStore } = useSessionScope();
  useEffect(() => {
    const worker = new UploadWorker({
      api,
      userId: session.user.id,
      onRecognized: invoiceStore.storeInvoices,
    });
    worker.start();
    return () => worker.stop();
  }, [api, session, invoiceStore]);
}
