import { findFieldMismatches, type Invoice } from '@shipiao/domain';

import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { StatusBadge } from '@/features/invoices/components/status-badge';
import { invoiceTranslations } from '@/features/invoices/translations';
import { useTranslations } from '@/i18n';

import { BuyerProfileHint } from './buyer-profile-hint';
import { CertificateButton } from './certificate-button';
import { CheckDetails } from './check-details';
import { MismatchTable } from './mismatch-table';
import { useStatusExplanation } from '../hooks/use-status-explanation';
import { useVerificationResult } from '../hooks/use-verification-result';
import { verificationTranslations } from '../translations';

import type { ReactNode } from 'react';

interface VerificationCardProps {
  invoice: Invoice;
  hasUnsavedKeyEdits: boolean;
}

export function VerificationCard({
  invoice,
  hasUnsavedKeyEdits,
}: VerificationCardProps): ReactNode {
  const t = useTranslations(verificationTranslations);
  const tInvoice = useTranslations(invoiceTranslations);
  const result = useVerificationResult(invoice);
  const explanation = useStatusExplanation(invoice, result);

  if (hasUnsavedKeyEdits && invoice.verifyStatus !== 'not_verifiable') {
    return (
      <Card>
        <StatusBadge status="unchecked" size="large" />
        <Text variant="callout">{t('saveFirst')}</Text>
      </Card>
    );
  }

  const mismatches = result?.rawSummary ? findFieldMismatches(invoice, result.rawSummary) : [];
  return (
    <Card>
      <StatusBadge status={invoice.verifyStatus} size="large" />
      <Text variant="callout" aria-live="polite">
        {explanation}
      </Text>
      {mismatches.length > 0 && <MismatchTable mismatches={mismatches} />}
      {invoice.riskFlags.map((flag) => (
        <Banner
          key={flag}
          tone="danger"
          icon="warning"
          title={tInvoice(`riskFlags.${flag}`)}
          message={t(`risks.${flag}`)}
        />
      ))}
      {result?.verifyStatus === 'genuine' && !result.isBuyerChecked && (
        <BuyerProfileHint invoice={invoice} />
      )}
      <CheckDetails verifiedAt={invoice.verifiedAt} result={result} />
      {result?.certificateFileKey ? (
        <CertificateButton fileKey={result.certificateFileKey} />
      ) : null}
    </Card>
  );
}
