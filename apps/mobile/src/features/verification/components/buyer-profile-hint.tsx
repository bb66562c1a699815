import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { BuyerProfileSheet } from '@/features/buyer-profiles/components/buyer-profile-sheet';
import { commonTranslations, useTranslations } from '@/i18n';

import { verificationTranslations } from '../translations';

import type { Invoice } from '@shipiao/domain';

/** Offers to create the first buyer profile, prefilled with the buyer of `invoice`. */
export function BuyerProfileHint({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTranslations(verificationTranslations);
  const tCommon = useTranslations(commonTranslations);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Banner
        tone="info"
        icon="information-circle-outline"
        message={t('noBuyerProfile')}
        action={{ label: tCommon('add'), onPress: () => setIsSheetVisible(true) }}
      />
      <BuyerProfileSheet
        isVisible={isSheetVisible}
        profile={{
          title: invoice.buyerName ?? '',
          taxId: invoice.buyerTaxId ?? '',
          isDefault: true,
        }}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
