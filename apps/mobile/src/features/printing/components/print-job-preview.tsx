import { DocumentProgress } from '@/features/documents/components/document-progress';
import { DocumentViewer } from '@/features/documents/components/document-viewer';
import { QueryFallback } from '@/features/documents/components/query-fallback';
import { useTranslations } from '@/i18n';

import { usePrintJob } from '../hooks/use-print-job';
import { printingTranslations } from '../translations';

import type { ReactNode } from 'react';

export function PrintJobPreview({ invoiceIds }: { invoiceIds: string[] }): ReactNode {
  const t = useTranslations(printingTranslations);
  const query = usePrintJob(invoiceIds);

  if (query.data) return <DocumentViewer fileKey={query.data.key} />;
  return (
    <QueryFallback query={query}>
      <DocumentProgress message={t('preparing', { count: invoiceIds.length })} />
    </QueryFallback>
  );
}
