import { router } from 'expo-router';

import { Button } from '@/components/button';
import { useTranslations } from '@/i18n';

import { verificationTranslations } from '../translations';

import type { ReactNode } from 'react';

export function CertificateButton({ fileKey }: { fileKey: string }): ReactNode {
  const t = useTranslations(verificationTranslations);
  const title = t('certificate');

  return (
    <Button
      label={t('viewCertificate')}
      icon="document-text-outline"
      variant="tinted"
      onPress={() => router.navigate({ pathname: '/document-preview', params: { fileKey, title } })}
    />
  );
}
