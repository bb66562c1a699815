import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useTranslations } from '@/i18n';

import { invoiceListTranslations } from '../list-translations';

import type { ReactNode } from 'react';

export function NoMatches({ onClear }: { onClear: () => void }): ReactNode {
  const t = useTranslations(invoiceListTranslations);

  return (
    <EmptyState icon="search-outline" title={t('noMatch.title')} message={t('noMatch.message')}>
      <Button variant="outlined" label={t('noMatch.action')} onPress={onClear} />
    </EmptyState>
  );
}
