import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { useTranslations } from '@/i18n';
import { SPACING } from '@/theme';

import { FolderNameForm } from './folder-name-form';
import { FolderPickerList, type FolderChoiceProps } from './folder-picker-list';
import { useFolders } from '../hooks/use-folders';
import { MAX_FOLDER_COUNT_WITHOUT_SEARCH } from '../model/folder-order';
import { folderTranslations } from '../translations';

import type { Folder } from '@shipiao/domain';

interface FolderPickerSheetProps extends FolderChoiceProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Picks or creates a folder, then closes. Moving the invoices is up to the caller. */
export function FolderPickerSheet({
  isVisible,
  onClose,
  onSelect,
  ...choiceProps
}: FolderPickerSheetProps): ReactNode {
  const t = useTranslations(folderTranslations);
  const hasSearch = useFolders().folders.length > MAX_FOLDER_COUNT_WITHOUT_SEARCH;
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);

  // Resets on opening rather than on closing, so the content stays put while the sheet slides out.
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible !== wasVisible) setWasVisible(isVisible);
  if (isVisible && !wasVisible) {
    setQuery('');
    setIsCreating(false);
  }

  function selectFolder(folder: Folder | null): void {
    onClose();
    onSelect(folder);
  }

  if (isCreating) {
    return (
      <Sheet isVisible={isVisible} title={t('newFolder')} onClose={onClose}>
        <FolderNameForm initialName={query} onSaved={selectFolder} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isVisible={isVisible}
      title={t('moveToFolder')}
      onClose={onClose}
      isFullHeight={hasSearch}
      isScrollable={false}
    >
      {hasSearch && (
        <View style={styles.search}>
          <SearchField value={query} onChangeText={setQuery} placeholder={t('searchPlaceholder')} />
        </View>
      )}
      <FolderPickerList
        {...choiceProps}
        query={query}
        onSelect={selectFolder}
        onCreate={() => setIsCreating(true)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
