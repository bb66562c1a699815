import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { SettingsGroup } from '@/components/settings-group';
import { SettingsRow } from '@/components/settings-row';
import { TabHeader } from '@/components/tab-header';
import { BuyerProfileGroup } from '@/features/buyer-profiles/components/buyer-profile-group';
import { MailboxCard } from '@/features/inbox/components/mailbox-card';
import { RecentMailRow } from '@/features/inbox/components/recent-mail-row';
import { commonTranslations, useTranslations } from '@/i18n';
import { SPACING } from '@/theme';

import { AccountGroup } from '../components/account-group';
import { AppearanceGroup } from '../components/appearance-group';
import { settingsTranslations } from '../translations';

import type { ReactNode } from 'react';

export function SettingsScreen(): ReactNode {
  const t = useTranslations(settingsTranslations);
  const tCommon = useTranslations(commonTranslations);

  return (
    <Screen>
      <TabHeader title={tCommon('tabs.settings')} />
      <ScrollContent contentContainerStyle={styles.content}>
        <MailboxCard />
        <SettingsGroup>
          <RecentMailRow />
          <SettingsRow
            icon="share-outline"
            label={t('export')}
            description={t('exportDescription')}
            onPress={() => router.navigate('/export')}
          />
        </SettingsGroup>
        <BuyerProfileGroup />
        <AppearanceGroup />
        <AccountGroup />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, gap: SPACING.xl },
});
