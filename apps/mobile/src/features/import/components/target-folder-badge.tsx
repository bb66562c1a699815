import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { useFolderName } from '@/features/folders/hooks/use-folders';
import { useTranslations } from '@/i18n';

import { importTranslations } from '../translations';

import type { ReactNode } from 'react';

/** Names the folder that new invoices go to. Renders nothing for Unfiled. */
export function TargetFolderBadge({ folderId }: { folderId: string | null }): ReactNode {
  const t = useTranslations(importTranslations);
  const name = useFolderName(folderId);
  if (folderId === null) return null;
  return (
    <View style={styles.frame}>
      <Badge tone="accent" icon="folder" label={t('targetFolder', { name })} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'center', maxWidth: '90%' } });
