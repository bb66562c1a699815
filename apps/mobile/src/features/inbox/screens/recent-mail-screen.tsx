import { EmptyState } from '@/components/empty-state';
import { ErrorBanner } from '@/components/error-banner';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { SkeletonList } from '@/components/skeleton-list';
import { StackHeader } from '@/components/stack-header';
import { useTranslations } from '@/i18n';
import { useIsOnline } from '@/services/connectivity';

import { InboxMessageCard } from '../components/inbox-message-card';
import { useInboxMessages } from '../hooks/use-inbox-messages';
import { inboxTranslations } from '../translations';

import type { ReactElement } from 'react';

export function RecentMailScreen(): ReactElement {
  const t = useTranslations(inboxTranslations);
  const isOnline = useIsOnline();
  const { data: messages, isLoading, error, refetch } = useInboxMessages();

  return (
    <Screen>
      <StackHeader title={t('recentMail')} />
      <ScrollContent>
        {!isOnline && <OfflineBanner />}
        {isOnline && error && <ErrorBanner error={error} onRetry={refetch} />}
        {isLoading && <SkeletonList />}
        {messages?.length === 0 && (
          <EmptyState icon="mail-open-outline" title={t('noMail')} message={t('noMailMessage')} />
        )}
        {messages?.map((message) => (
          <InboxMessageCard key={message.id} message={message} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
