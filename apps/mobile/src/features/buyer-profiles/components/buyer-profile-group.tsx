import { useState, type ReactNode } from 'react';

import { Badge } from '@/components/badge';
import { ErrorBanner } from '@/components/error-banner';
import { SettingsGroup } from '@/components/settings-group';
import { SettingsRow } from '@/components/settings-row';
import { useTranslations } from '@/i18n';

import { useBuyerProfiles } from '../hooks/use-buyer-profiles';
import { buyerProfileTranslations } from '../translations';
import { BuyerProfileSheet } from './buyer-profile-sheet';

import type { BuyerProfile } from '@shipiao/domain';

export function BuyerProfileGroup(): ReactNode {
  const t = useTranslations(buyerProfileTranslations);
  const { data: profiles = [], error, refetch } = useBuyerProfiles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [editedProfile, setEditedProfile] = useState<BuyerProfile | null>(null);

  function openSheet(profile: BuyerProfile | null): void {
    setEditedProfile(profile);
    setIsSheetVisible(true);
  }

  return (
    <>
      {error && <ErrorBanner error={error} onRetry={refetch} />}
      <SettingsGroup title={t('heading')}>
        {profiles.map((profile) => (
          <SettingsRow
            key={profile.id}
            icon="business-outline"
            label={profile.title}
            description={profile.taxId}
            trailing={profile.isDefault ? <Badge label={t('default')} tone="accent" /> : undefined}
            onPress={() => openSheet(profile)}
          />
        ))}
        <SettingsRow
          icon="add"
          label={t('add')}
          description={profiles.length === 0 ? t('purpose') : undefined}
          onPress={() => openSheet(null)}
        />
      </SettingsGroup>
      <BuyerProfileSheet
        isVisible={isSheetVisible}
        profile={editedProfile ?? { title: '', taxId: '', isDefault: profiles.length === 0 }}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
