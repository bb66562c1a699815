import { router } from 'expo-router';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useTranslations } from '@/i18n';

import { invoiceListTranslations } from '../list-translations';

import type { ReactNode } from 'react';

export function NoInvoices(): ReactNode {
  const t = useTranslations(invoiceListTranslations);

  return (
    <EmptyState icon="receipt-outline" title={t('empty.title')} message={t('empty.message')}>
      <Button icon="scan" label={t('scan')} onPress={() => router.navigate('/capture')} />
      <Button
        variant="outlined"
        icon="download-outline"
        label={t('import')}
        onPress={() => router.navigate('/import')}
      />
    </EmptyState>
  );
}
