import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Content } from '@/components/content';
import { Footer } from '@/components/footer';
import { showErrorToast } from '@/components/toast';
import { useServerFiles } from '@/features/sync/hooks/use-server-files';
import { commonTranslations, useTranslations } from '@/i18n';
import { useOfflineReason } from '@/services/use-offline-reason';
import { LIST_CONTENT } from '@/theme';

import { DocumentPage } from './document-page';
import { DocumentProgress } from './document-progress';
import { FullScreenViewer } from './full-screen-viewer';
import { QueryFallback } from './query-fallback';
import { usePdfDocument } from '../hooks/use-pdf-document';
import { documentTranslations } from '../translations';

/** Shows a PDF on the server as page images, since Android's WebView cannot display PDFs. */
export function DocumentViewer({ fileKey }: { fileKey: string }): ReactNode {
  const t = useTranslations(documentTranslations);
  const tCommon = useTranslations(commonTranslations);
  const offlineReason = useOfflineReason();
  const { printFile, shareFile } = useServerFiles();
  const query = usePdfDocument(fileKey);
  const [enlargedPageIndex, setEnlargedPageIndex] = useState<number | null>(null);
  const getPagePath = (pageIndex: number): string => `/files/${fileKey}/pages/${pageIndex}`;

  if (!query.data) {
    return (
      <QueryFallback query={query}>
        <DocumentProgress message={tCommon('loading')} />
      </QueryFallback>
    );
  }

  const { fileName, pageCount } = query.data;
  return (
    <>
      <Content>
        <FlashList
          data={Array.from({ length: pageCount }, (_, pageIndex) => pageIndex)}
          keyExtractor={String}
          contentContainerStyle={LIST_CONTENT}
          renderItem={({ item }) => (
            <DocumentPage
              apiPath={getPagePath(item)}
              label={t('page', { pageNumber: item + 1, pageCount })}
              onPress={() => setEnlargedPageIndex(item)}
            />
          )}
        />
      </Content>
      <Footer note={offlineReason}>
        <Button
          label={t('share')}
          icon="share-outline"
          variant="outlined"
          size="large"
          disabled={Boolean(offlineReason)}
          onPress={() => shareFile(fileKey, fileName).catch(showErrorToast)}
          style={styles.button}
        />
        <Button
          label={t('print')}
          icon="print-outline"
          size="large"
          disabled={Boolean(offlineReason)}
          onPress={() => printFile(fileKey, fileName).catch(showErrorToast)}
          style={styles.button}
        />
      </Footer>
      {enlargedPageIndex !== null && (
        <FullScreenViewer
          pageCount={pageCount}
          initialPageIndex={enlargedPageIndex}
          getPagePath={getPagePath}
          onClose={() => setEnlargedPageIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
