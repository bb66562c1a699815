import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { useCachedImage } from '@/features/sync/hooks/use-cached-image';
import { commonTranslations, useTranslations } from '@/i18n';

import { DocumentProgress } from './document-progress';

import type { ReactNode } from 'react';

interface ImageLoaderProps {
  apiPath: string;
  children: (uri: string) => ReactNode;
}

/** Downloads an image. Until it has, shows the loading, offline or error state. */
export function ImageLoader({ apiPath, children }: ImageLoaderProps): ReactNode {
  const t = useTranslations(commonTranslations);
  const { uri, isUnavailable, error, retry } = useCachedImage(apiPath);

  if (uri) return children(uri);
  if (isUnavailable) {
    return <EmptyState icon="cloud-offline-outline" title={t('needsConnection')} />;
  }
  if (error) return <ErrorState error={error} onRetry={retry} />;
  return <DocumentProgress message={t('loading')} />;
}
