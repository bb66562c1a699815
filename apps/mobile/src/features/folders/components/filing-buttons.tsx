import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { useTranslations } from '@/i18n';
import { useIsOnline } from '@/services/connectivity';
import { useLayout } from '@/theme';

import { folderTranslations } from '../translations';

import type { ReactNode } from 'react';

interface FilingButtonsProps {
  folderId: string;
  primaryAction: 'add' | 'scan';
}

/** The two ways to fill a folder. Scanning works offline, because photos queue for upload. */
export function FilingButtons({ folderId, primaryAction }: FilingButtonsProps): ReactNode {
  const t = useTranslations(folderTranslations);
  const isOnline = useIsOnline();
  const { isNarrow, isLargeText } = useLayout();
  const params = { folderId };

  return (
    <>
      <Button
        variant={primaryAction === 'add' ? 'filled' : 'outlined'}
        label={t('detail.addInvoices')}
        disabled={!isOnline}
        onPress={() => router.navigate({ pathname: '/add-to-folder', params })}
        style={styles.button}
      />
      <Button
        variant={primaryAction === 'scan' ? 'filled' : 'outlined'}
        label={t(isNarrow || isLargeText ? 'detail.scanShort' : 'detail.scan')}
        onPress={() => router.navigate({ pathname: '/capture', params })}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
