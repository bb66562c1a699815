import { useEffect } from 'react';

import { showToast } from '@/components/toast';
import { getTranslator } from '@/i18n';
import { useSessionScope } from '@/providers/session-context';

import { uploadTranslations } from '../translations';
import { UploadWorker } from '../upload-worker';

export function useUploadWorker(): void {
  const { api, session, invoiceStore } = useSessionScope();
  useEffect(() => {
    const worker = new UploadWorker({
      api,
      userId: session.user.id,
      onRecognized({ fileName }, { invoices, skippedFileCount: count }) {
        invoiceStore.storeInvoices(invoices);
        if (!count) return;
        const message = getTranslator(uploadTranslations)('skippedFiles', { count, fileName });
        showToast({ tone: 'danger', message });
      },
    });
    worker.start();
    return () => worker.stop();
  }, [api, session, invoiceStore]);
}
