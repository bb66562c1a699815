import { View } from 'react-native';

import { Text } from '@/components/text';
import { useDateFormatter, useTranslations } from '@/i18n';

import { verificationTranslations } from '../translations';

import type { VerificationResult } from '@shipiao/domain';
import type { ReactNode } from 'react';

interface CheckDetailsProps {
  verifiedAt: string | null;
  result?: VerificationResult;
}

export function CheckDetails({ verifiedAt, result }: CheckDetailsProps): ReactNode {
  const t = useTranslations(verificationTranslations);
  const { formatDateTime } = useDateFormatter();

  const lines: string[] = [];
  if (verifiedAt !== null) lines.push(t('checkedAt', { time: formatDateTime(verifiedAt) }));
  if (result?.isSourceConfigured)
    lines.push(t('remainingChecks', { count: result.remainingCheckCount }));
  if (result?.verifyStatus === 'genuine' && !result.isSellerChecked)
    lines.push(t('sellerNotChecked'));
  if (lines.length === 0) return null;

  return (
    <View>
      {lines.map((line) => (
        <Text key={line} variant="caption" color="textSecondary">
          {line}
        </Text>
      ))}
    </View>
  );
}
