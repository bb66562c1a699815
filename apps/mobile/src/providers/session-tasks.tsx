import { useEffect } from 'react';

import { useReimbursements } from '@/features/reimbursements/hooks/use-reimbursements';
import { useInvoicePolling } from '@/features/sync/hooks/use-invoices';
import { useUploadWorker } from '@/features/uploads/hooks/use-upload-worker';
import { useAppServices } from '@/services/app-services';

import { useCurrentUser } from './session-context';

/** Runs the background work of a session. */
export function SessionTasks(): null {
  const { crashReporter } = useAppServices();
  const user = useCurrentUser();

  useInvoicePolling();
  useUploadWorker();
  // Keeps the list in the offline copy even if its tab was never opened.
  useReimbursements();
  useEffect(() => {
    crashReporter.setUser(user.id);
    return () => crashReporter.setUser(null);
  }, [crashReporter, user.id]);

  return null;
}
