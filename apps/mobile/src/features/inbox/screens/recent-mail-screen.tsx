import { DataBoundary } from '@/components/data-boundary';
import { EmptyState } from '@/components/empty-state';
import { getQueryLoadState } from '@/components/query-load-state';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { StackHeader } from '@/components/stack-header';
import { useTranslations } from '@/i18n';

import { InboxMessageCard } from '../components/inbox-message-card';
import { useInboxMessages } from '../hooks/use-inbox-messages';
import { inboxTranslations } from '../translations';

import type { ReactNode } from 'react';

export function RecentMailScreen(): ReactNode {
  const t = useTranslations(inboxTranslations);
  const query = useInboxMessages();
  const messages = query.data ?? [];

  return (
    <Screen>
      <StackHeader title={t('recentMail')} />
      <DataBoundary
        loadState={getQueryLoadState(query)}
        hasData={messages.length > 0}
        emptyState={
          <EmptyState icon="mail-open-outline" title={t('noMail')} message={t('noMailMessage')} />
        }
      >
        <ScrollContent>
          {messages.map((message) => (
            <InboxMessageCard key={message.id} message={message} />
          ))}
        </ScrollContent>
      </DataBoundary>
    </Screen>
  );
}
