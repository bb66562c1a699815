import { router } from 'expo-router';
import { Platform, StyleSheet } from 'react-native';

import { showErrorToast } from '@/components/toast';
import { useServerFiles } from '@/features/sync/hooks/use-server-files';
import { useTranslations } from '@/i18n';

import { PreviewButton } from './preview-button';
import { getOriginalFileName } from '../../model/invoice-files';
import { reviewTranslations } from '../../translations';

import type { Invoice } from '@shipiao/domain';
import type { ReactNode } from 'react';

export function OriginalFileButton({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTranslations(reviewTranslations);
  const { openFile } = useServerFiles();
  const { originalFileKey, originalFormat } = invoice;
  if (originalFileKey === null || originalFormat === 'none') return null;

  const format = originalFormat.toUpperCase();
  // Only the WebView of iOS renders PDFs, and none renders OFD.
  const isViewableInApp = Platform.OS === 'ios' && originalFormat === 'pdf';
  return (
    <PreviewButton
      icon="document-text-outline"
      caption={format}
      label={t('openOriginal', { format })}
      style={styles.position}
      onPress={() =>
        isViewableInApp
          ? router.navigate(`/original/${invoice.id}`)
          : openFile(originalFileKey, getOriginalFileName(invoice)).catch(showErrorToast)
      }
    />
  );
}

const styles = StyleSheet.create({ position: { left: 0, bottom: 0 } });
