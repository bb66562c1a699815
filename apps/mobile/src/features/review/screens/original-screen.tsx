import { skipToken, useQuery } from '@tanstack/react-query';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { ErrorState } from '@/components/error-state';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { StackHeader } from '@/components/stack-header';
import { showErrorToast } from '@/components/toast';
import { useInvoice } from '@/features/sync/hooks/use-invoices';
import { useServerFiles } from '@/features/sync/hooks/use-server-files';
import { useTranslations } from '@/i18n';

import { getOriginalFileName } from '../model/invoice-files';
import { reviewTranslations } from '../translations';

import type { ReactNode } from 'react';

/** Shows an invoice's archived PDF on iOS. */
export function OriginalScreen({ invoiceId }: { invoiceId: string }): ReactNode {
  const t = useTranslations(reviewTranslations);
  const { downloadFile, shareFile } = useServerFiles();
  const invoice = useInvoice(invoiceId);
  const file = invoice?.originalFileKey
    ? { key: invoice.originalFileKey, name: getOriginalFileName(invoice) }
    : null;

  const {
    data: uri,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['original-file', file],
    queryFn: file ? () => downloadFile(file.key, file.name) : skipToken,
    meta: { isTransient: true },
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });

  return (
    <Screen>
      <StackHeader
        isModal
        title={t('original')}
        right={
          file && (
            <IconButton
              icon="share-outline"
              label={t('shareOriginal')}
              onPress={() => shareFile(file.key, file.name).catch(showErrorToast)}
            />
          )
        }
      />
      {isFetching && <ActivityIndicator style={styles.spinner} />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {uri && (
        <WebView
          aria-label={t('original')}
          source={{ uri }}
          originWhitelist={['file://*']}
          allowingReadAccessToURL={uri}
          javaScriptEnabled={false}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
