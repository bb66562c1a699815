import { commonTranslations, useErrorMessages, useTranslations } from '@/i18n';

import { Button } from './button';
import { EmptyState } from './empty-state';

import type { ReactNode } from 'react';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const t = useTranslations(commonTranslations);
  const { getErrorMessage } = useErrorMessages();

  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}
