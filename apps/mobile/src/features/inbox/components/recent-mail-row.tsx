import { router } from 'expo-router';

import { SettingsRow } from '@/components/settings-row';
import { useTranslations } from '@/i18n';

import { useInboxMessages } from '../hooks/use-inbox-messages';
import { needsAttention } from '../message-attention';
import { inboxTranslations } from '../translations';

import type { ReactNode } from 'react';

export function RecentMailRow(): ReactNode {
  const t = useTranslations(inboxTranslations);
  const { data: messages = [] } = useInboxMessages();
  const skippedCount = messages.filter(needsAttention).length;

  return (
    <SettingsRow
      icon="mail-open-outline"
      label={t('recentMail')}
      description={skippedCount > 0 ? t('skippedCount', { count: skippedCount }) : undefined}
      onPress={() => router.navigate('/settings/mail')}
    />
  );
}
