import { router } from 'expo-router';

import { Button } from '@/components/button';
import { DataBoundary } from '@/components/data-boundary';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/tab-header';
import { useTranslations } from '@/i18n';
import { useIsOnline } from '@/services/connectivity';

import { ReimbursementList } from '../components/reimbursement-list';
import { useReimbursements } from '../hooks/use-reimbursements';
import { reimbursementTranslations } from '../translations';

import type { ReactNode } from 'react';

export function ReimbursementsScreen(): ReactNode {
  const t = useTranslations(reimbursementTranslations);
  const isOnline = useIsOnline();
  const { reimbursements, ...loadState } = useReimbursements();
  const newButtonProps = {
    label: t('new'),
    disabled: !isOnline,
    onPress: () => router.navigate('/new-reimbursement'),
  };

  return (
    <Screen>
      <TabHeader title={t('title')}>
        <IconButton icon="add" variant="filled" {...newButtonProps} />
      </TabHeader>
      <DataBoundary
        loadState={loadState}
        hasData={reimbursements.length > 0}
        emptyState={
          <EmptyState icon="wallet-outline" title={t('empty.title')} message={t('empty.message')}>
            <Button {...newButtonProps} />
          </EmptyState>
        }
      >
        <ReimbursementList items={reimbursements} refresh={loadState.refresh} />
      </DataBoundary>
    </Screen>
  );
}
