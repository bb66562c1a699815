import { router } from 'expo-router';

import { Button } from '@/components/button';
import { useTranslations } from '@/i18n';

import { verificationTranslations } from '../translations';

import type { Invoice } from '@shipiao/domain';
import type { ReactElement } from 'react';

interface CertificateButtonProps {
  invoice: Invoice;
  fileKey: string;
}

export function CertificateButton({ invoice, fileKey }: CertificateButtonProps): ReactElement {
  const t = useTranslations(verificationTranslations);
  const title = `${t('certificate')} ${invoice.invoiceNumber}`;

  return (
    <Button
      label={t('viewCertificate')}
      icon="document-text-outline"
      variant="tinted"
      onPress={() => router.push({ pathname: '/document-preview', params: { fileKey, title } })}
    />
  );
}
