import { router } from 'expo-router';

import { SettingsRow } from '@/components/settings-row';
import { useTranslations } from '@/i18n';

import { useInboxMessages } from '../hooks/use-inbox-messages';
import { inboxTranslations } from '../translations';

import type { ReactElement } from 'react';

export function RecentMailRow(): ReactElement {
  const t = useTranslations(inboxTranslations);
  const { data: messages = [] } = useInboxMessages();
  const skippedCount = messages.filter(({ result }) => result !== 'imported').length;

  return (
    <SettingsRow
      icon="mail-open-outline"
      label={t('recentMail')}
      description={skippedCount > 0 ? t('skippedCount', { count: skippedCount }) : undefined}
      onPress={() => router.push('/settings/mail')}
    />
  );
}
