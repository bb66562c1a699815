import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { UiProvider } from '@/components/ui-provider';
import { commonTranslations, useTranslations } from '@/i18n';
import { useAppServices } from '@/services/app-services';

import { crashTranslations } from './translations';

import type { ErrorBoundaryProps } from 'expo-router';

/** Replaces the root layout, including its UiProvider, after a render error. */
export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const t = useTranslations(crashTranslations);
  const tCommon = useTranslations(commonTranslations);
  const { crashReporter } = useAppServices();

  useEffect(() => {
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <UiProvider>
      <Screen>
        <EmptyState icon="alert-circle-outline" title={t('title')} message={t('message')}>
          <Button label={tCommon('retry')} onPress={retry} />
        </EmptyState>
      </Screen>
    </UiProvider>
  );
}
