import { isVerifiable, type Invoice } from '@shipiao/domain';

import { Button } from '@/components/button';
import { useTranslations } from '@/i18n';
import { useIsOnline } from '@/services/connectivity';

import { useVerifyInvoice } from '../hooks/use-verify-invoice';
import { verificationTranslations } from '../translations';

import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

interface VerifyButtonProps {
  invoice: Invoice;
  style?: StyleProp<ViewStyle>;
}

export function VerifyButton({ invoice, style }: VerifyButtonProps): ReactNode {
  const t = useTranslations(verificationTranslations);
  const isOnline = useIsOnline();
  const verifyInvoice = useVerifyInvoice(invoice);

  return (
    <Button
      label={t('verify')}
      variant="outlined"
      size="large"
      disabled={!isOnline || !isVerifiable(invoice)}
      isBusy={isOnline && invoice.verifyStatus === 'checking'}
      onPress={verifyInvoice}
      style={style}
    />
  );
}
