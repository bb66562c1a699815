import { useIsFocused } from 'expo-router';

import { DataBoundary } from '@/components/data-boundary';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { StackHeader } from '@/components/stack-header';
import { useTranslations } from '@/i18n';

import { FolderDetail } from '../components/folder-detail';
import { useFolderSummaries } from '../hooks/use-folder-summaries';
import { folderTranslations } from '../translations';

import type { ReactNode } from 'react';

/** A null `folderId` is Unfiled. */
export function FolderScreen({ folderId }: { folderId: string | null }): ReactNode {
  const t = useTranslations(folderTranslations);
  const isFocused = useIsFocused();
  const { unfiled, summaries, isLoaded, loadState } = useFolderSummaries();
  const summary = summaries.find(({ folder }) => folder.id === folderId);
  const contents = folderId === null ? unfiled : summary;

  if (isLoaded && contents) {
    return (
      <FolderDetail folder={summary?.folder ?? null} contents={contents} loadState={loadState} />
    );
  }

  // After the user deletes the folder, the screen is unfocused and slides away without the notice.
  const missingNotice = isFocused && (
    <EmptyState
      icon="folder-open-outline"
      title={t('detail.missingTitle')}
      message={t('detail.missingMessage')}
    />
  );
  return (
    <Screen>
      <StackHeader title="" />
      <DataBoundary loadState={loadState} hasData={isLoaded}>
        {missingNotice}
      </DataBoundary>
    </Screen>
  );
}
