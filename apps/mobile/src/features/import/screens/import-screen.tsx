import { MAX_UPLOAD_BYTES } from '@shipiao/domain';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { SettingsGroup } from '@/components/settings-group';
import { SettingsRow } from '@/components/settings-row';
import { StackHeader } from '@/components/stack-header';
import { Text } from '@/components/text';
import { showErrorToast } from '@/components/toast';
import { MailboxCard } from '@/features/inbox/components/mailbox-card';
import { openBatch } from '@/features/uploads/open-batch';
import { startUploadBatch } from '@/features/uploads/start-upload-batch';
import { useTranslations } from '@/i18n';
import { SPACING } from '@/theme';

import { TargetFolderBadge } from '../components/target-folder-badge';
import { pickDocuments } from '../pick-documents';
import { importTranslations } from '../translations';

import type { ReactNode } from 'react';

const MAX_UPLOAD_MEGABYTES = MAX_UPLOAD_BYTES / 2 ** 20;

const SOURCE_APPS = [
  { name: 'mail', icon: 'mail-open-outline' },
  { name: 'wechat', icon: 'logo-wechat' },
  { name: 'alipay', icon: 'logo-alipay' },
] as const;

export function ImportScreen({ folderId }: { folderId: string | null }): ReactNode {
  const t = useTranslations(importTranslations);

  async function chooseFiles(): Promise<void> {
    const files = await pickDocuments();
    if (files.length > 0) openBatch(startUploadBatch(files, { folderId }), folderId);
  }

  return (
    <Screen>
      <StackHeader isModal title={t('title')} />
      <ScrollContent contentContainerStyle={styles.content}>
        <Card style={styles.picker}>
          <IconTile icon="document-attach" size={56} />
          <Text role="heading" variant="title" align="center">
            {t('heading')}
          </Text>
          <Text variant="callout" color="textSecondary" align="center">
            {t('formats', { megabytes: MAX_UPLOAD_MEGABYTES })}
          </Text>
          <TargetFolderBadge folderId={folderId} />
          <Button
            size="large"
            label={t('chooseFiles')}
            style={styles.button}
            onPress={() => chooseFiles().catch(showErrorToast)}
          />
        </Card>
        <SettingsGroup title={t('otherApps')}>
          {SOURCE_APPS.map(({ name, icon }) => (
            <SettingsRow
              key={name}
              icon={icon}
              label={t(`sources.${name}.title`)}
              description={t(`sources.${name}.steps`)}
            />
          ))}
        </SettingsGroup>
        <MailboxCard />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  picker: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xxl },
  button: { alignSelf: 'stretch', marginTop: SPACING.sm },
});
