import { Sheet } from '@/components/sheet';
import { useTranslations } from '@/i18n';

import { buyerProfileTranslations } from '../translations';
import { BuyerProfileForm, type BuyerProfileFormProps } from './buyer-profile-form';

import type { ReactNode } from 'react';

interface BuyerProfileSheetProps extends BuyerProfileFormProps {
  isVisible: boolean;
}

export function BuyerProfileSheet({
  isVisible,
  profile,
  onClose,
}: BuyerProfileSheetProps): ReactNode {
  const t = useTranslations(buyerProfileTranslations);

  return (
    <Sheet
      isVisible={isVisible}
      title={profile.id === undefined ? t('add') : t('edit')}
      onClose={onClose}
    >
      <BuyerProfileForm key={profile.id} profile={profile} onClose={onClose} />
    </Sheet>
  );
}
