import { commonTranslations, useTranslations } from '@/i18n';

import { Banner } from './banner';

import type { ReactNode } from 'react';

export function OfflineBanner(): ReactNode {
  const t = useTranslations(commonTranslations);
  return <Banner tone="neutral" icon="cloud-offline-outline" message={t('offline')} />;
}
