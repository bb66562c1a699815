import { groupBy, type Exclusion, type Invoice } from '@shipiao/domain';
import { router } from 'expo-router';

import { Sheet } from '@/components/sheet';
import { useTranslations } from '@/i18n';

import { ExclusionGroup } from './exclusion-group';
import { exportTranslations, type ExclusionReason } from '../translations';

import type { ReactNode } from 'react';

interface ExclusionSheetProps {
  isVisible: boolean;
  exclusions: Exclusion<Invoice, ExclusionReason>[];
  onClose: () => void;
}

/** Lists excluded invoices by reason. A row opens its invoice, where most reasons can be fixed. */
export function ExclusionSheet({ isVisible, exclusions, onClose }: ExclusionSheetProps): ReactNode {
  const t = useTranslations(exportTranslations);
  // Smallest first: the largest group usually holds invoices of a type that does not apply.
  const groups = [...groupBy(exclusions, ({ reason }) => reason)].sort(
    ([, first], [, second]) => first.length - second.length,
  );

  function openInvoice({ id }: Invoice): void {
    onClose();
    router.navigate(`/review/${id}`);
  }

  return (
    <Sheet isVisible={isVisible} title={t('exclusions.title')} onClose={onClose}>
      {groups.map(([reason, group]) => (
        <ExclusionGroup
          key={reason}
          reason={reason}
          invoices={group.map(({ invoice }) => invoice)}
          onPressInvoice={openInvoice}
        />
      ))}
    </Sheet>
  );
}
