import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { commonTranslations, useTranslations } from '@/i18n';

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

interface QueryFallbackProps {
  query: UseQueryResult;
  /** Shown while the query loads. */
  children: ReactNode;
}

/** Shows why a query has no data: it is offline, has failed, or is loading. */
export function QueryFallback({ query, children }: QueryFallbackProps): ReactNode {
  const t = useTranslations(commonTranslations);
  if (query.isPaused)
    return <EmptyState icon="cloud-offline-outline" title={t('needsConnection')} />;
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return children;
}
