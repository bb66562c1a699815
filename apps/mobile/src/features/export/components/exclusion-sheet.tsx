import { router } from 'expo-router';

import { Sheet } from '@/components/sheet';
import { useTranslations } from '@/i18n';

import { ExclusionGroup } from './exclusion-group';
import { exportTranslations, type ExclusionReason } from '../translations';

import type { Exclusion, Invoice } from '@shipiao/domain';
import type { ReactNode } from 'react';

interface ExclusionSheetProps {
  isVisible: boolean;
  exclusions: Exclusion<Invoice, ExclusionReason>[];
  onClose: () => void;
}

/** Lists excluded invoices by reason. A row opens its invoice, where most reasons can be fixed. */
export function ExclusionSheet({ isVisible, exclusions, onClose }: ExclusionSheetProps): ReactNode {
  const t = useTranslations(exportTranslations);
  const reasons = [...new Set(exclusions.map(({ reason }) => reason))].sort();

  function openInvoice({ id }: Invoice): void {
    onClose();
    router.push(`/review/${id}`);
  }

  return (
    <Sheet isVisible={isVisible} title={t('exclusions.title')} onClose={onClose}>
      {reasons.map((reason) => (
        <ExclusionGroup
          key={reason}
          reason={reason}
          invoices={exclusions.filter((item) => item.reason === reason).map((item) => item.invoice)}
          onPressInvoice={openInvoice}
        />
      ))}
    </Sheet>
  );
}
