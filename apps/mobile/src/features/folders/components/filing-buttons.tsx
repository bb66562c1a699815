import { router } from 'expo-router';

import { Button } from '@/components/button';
import { useTranslations } from '@/i18n';
import { useIsOnline } from '@/services/connectivity';
import { useLayout } from '@/theme';

import { folderTranslations } from '../translations';

import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

interface FilingButtonsProps {
  folderId: string;
  primaryAction: 'add' | 'scan';
  buttonStyle?: StyleProp<ViewStyle>;
}

/** The two ways to fill a folder. Scanning works offline, because photos queue for upload. */
export function FilingButtons({
  folderId,
  primaryAction,
  buttonStyle,
}: FilingButtonsProps): ReactNode {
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
        style={buttonStyle}
      />
      <Button
        variant={primaryAction === 'scan' ? 'filled' : 'outlined'}
        label={t(isNarrow || isLargeText ? 'detail.scanShort' : 'detail.scan')}
        onPress={() => router.navigate({ pathname: '/capture', params })}
        style={buttonStyle}
      />
    </>
  );
}
