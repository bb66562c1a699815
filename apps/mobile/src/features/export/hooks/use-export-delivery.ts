import { exportEndpoints, type ExportRequest, type GeneratedFile } from '@shipiao/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServerFiles } from '@/features/sync/hooks/use-server-files';
import { useTranslations } from '@/i18n';
import { useApi } from '@/providers/session-context';

import { exportTranslations } from '../translations';

interface ExportDelivery {
  canSendEmail: boolean;
  /** Describes the running step, or is undefined while idle. */
  progressMessage: string | undefined;
  shareExport: () => Promise<void>;
  emailExport: (address: string) => Promise<void>;
}

export function useExportDelivery(request: ExportRequest, invoiceCount: number): ExportDelivery {
  const api = useApi();
  const t = useTranslations(exportTranslations);
  const { downloadFile, shareFile } = useServerFiles();
  const [progressMessage, setProgressMessage] = useState<string>();
  const { data: capabilities } = useQuery({
    queryKey: ['export-capabilities'],
    queryFn: () => api.request(exportEndpoints.getCapabilities),
  });

  function runExport(deliverFile: (file: GeneratedFile) => Promise<void>): Promise<void> {
    setProgressMessage(t('preparing', { count: invoiceCount }));
    return api
      .request(exportEndpoints.create, { body: request })
      .then(deliverFile)
      .finally(() => setProgressMessage(undefined));
  }

  function showDownloadProgress(fraction: number): void {
    setProgressMessage(t('downloading', { percent: Math.round(fraction * 100) }));
  }

  return {
    canSendEmail: capabilities?.canSendEmail ?? false,
    progressMessage,
    shareExport: () =>
      runExport(async ({ key, fileName }) => {
        await downloadFile(key, fileName, showDownloadProgress);
        await shareFile(key, fileName);
      }),
    emailExport: (address) =>
      runExport(async ({ key }) => {
        setProgressMessage(t('email.sending'));
        await api.request(exportEndpoints.sendEmail, { body: { key, to: address } });
      }),
  };
}
