import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';
import { EmptyState } from '@/components/empty-state';
import { showErrorToast } from '@/components/toast';
import { useTranslations } from '@/i18n';
import { useIsOnline } from '@/services/connectivity';

import { useFolderRepository } from '../hooks/use-folder-repository';
import { folderTranslations } from '../translations';

import type { Folder } from '@shipiao/domain';
import type { ReactNode } from 'react';

const STARTERS = ['travel', 'meals', 'office'] as const;

export function NoFolders({ onCreated }: { onCreated: (folder: Folder) => void }): ReactNode {
  const t = useTranslations(folderTranslations);
  const isOnline = useIsOnline();
  const { mutate: createFolder, isPending } = useMutation({
    mutationFn: useFolderRepository().createFolder,
    onSuccess: onCreated,
    onError: showErrorToast,
  });

  return (
    <EmptyState icon="folder-outline" title={t('empty.title')} message={t('empty.message')}>
      <ChipGroup style={styles.chips}>
        {STARTERS.map((starter) => t(`starters.${starter}`)).map((name) => (
          <Chip
            key={name}
            icon="add"
            label={name}
            disabled={!isOnline || isPending}
            onPress={() => createFolder(name)}
          />
        ))}
      </ChipGroup>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ chips: { justifyContent: 'center' } });
