import { EmptyState } from '@/components/empty-state';
import { useTranslations } from '@/i18n';

import { folderTranslations } from '../translations';

import type { ReactNode } from 'react';

export function AllFiled(): ReactNode {
  const t = useTranslations(folderTranslations);
  return <EmptyState icon="checkmark-done" title={t('allFiled')} message={t('allFiledMessage')} />;
}
