import { commonTranslations, useErrorMessages, useTranslations } from '@/i18n';

import { Banner } from './banner';

import type { ReactNode } from 'react';

interface ErrorBannerProps {
  error: unknown;
  onRetry?: () => unknown;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactNode {
  const t = useTranslations(commonTranslations);
  const { getErrorMessage } = useErrorMessages();

  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={getErrorMessage(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
