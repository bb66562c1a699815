import { StyleSheet, View } from 'react-native';

import { ScrollContent } from '@/components/scroll-content';
import { SettingsGroup } from '@/components/settings-group';
import { SettingsRow } from '@/components/settings-row';
import { useFolderName } from '@/features/folders/hooks/use-folders';
import { useTranslations } from '@/i18n';
import { useIsOnline } from '@/services/connectivity';
import { SPACING } from '@/theme';

import { FieldGroupSection } from './field-group-section';
import { InvoiceNotices } from './invoice-notices';
import { KEYBOARD_BAR_HEIGHT } from './keyboard-bar';
import { TypeCard } from './type-card';
import { useReviewContext } from '../../hooks/use-review-context';
import { reviewTranslations } from '../../translations';

import type { ReactNode } from 'react';

interface ReviewFieldsProps {
  folderId: string | null;
  onFolderPress: () => void;
}

export function ReviewFields({ folderId, onFolderPress }: ReviewFieldsProps): ReactNode {
  const t = useTranslations(reviewTranslations);
  const isOnline = useIsOnline();
  const folderName = useFolderName(folderId);
  const { groups, registerScrollView, registerContent } = useReviewContext();
  return (
    <ScrollContent ref={registerScrollView} bottomOffset={KEYBOARD_BAR_HEIGHT + SPACING.xxl}>
      <View ref={registerContent} collapsable={false} style={styles.content}>
        <View style={styles.summary}>
          <InvoiceNotices />
          <TypeCard />
        </View>
        {groups.map((group) => (
          <FieldGroupSection key={group.name} group={group} />
        ))}
        <SettingsGroup>
          <SettingsRow
            icon="folder-outline"
            label={t('folder')}
            value={folderName}
            disabled={!isOnline}
            onPress={onFolderPress}
          />
        </SettingsGroup>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.xxl }, summary: { gap: SPACING.md } });
