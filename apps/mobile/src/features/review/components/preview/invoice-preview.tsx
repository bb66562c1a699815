import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useMeasuredSize } from '@/components/use-measured-size';
import { FullScreenViewer } from '@/features/documents/components/full-screen-viewer';
import { useCachedImage } from '@/features/sync/hooks/use-cached-image';
import { useTranslations } from '@/i18n';

import { OriginalFileButton } from './original-file-button';
import { PreviewButton } from './preview-button';
import { PreviewFallback } from './preview-fallback';
import { PreviewPage } from './preview-page';
import { useFieldBoxes } from '../../hooks/use-field-boxes';
import { useReviewContext } from '../../hooks/use-review-context';
import { getPreviewPagePath } from '../../model/invoice-files';
import { reviewTranslations } from '../../translations';

export function InvoicePreview(): ReactNode {
  const t = useTranslations(reviewTranslations);
  const { invoice, activeField, setActiveField } = useReviewContext();
  const [frame, onLayout] = useMeasuredSize();
  const [isFullScreen, setIsFullScreen] = useState(false);

  const boxes = useFieldBoxes(invoice.id);
  const activeBox = activeField && boxes[activeField];
  const pageIndex = activeBox?.pageIndex ?? 0;
  const image = useCachedImage(getPreviewPagePath(invoice.id, pageIndex));

  function openFullScreen(): void {
    Keyboard.dismiss();
    setIsFullScreen(true);
  }

  function showWholePage(): void {
    setActiveField(null);
  }

  return (
    <View style={styles.frame} onLayout={onLayout}>
      {image.uri && frame ? (
        <>
          <PreviewPage
            key={pageIndex}
            uri={image.uri}
            pageIndex={pageIndex}
            boxes={boxes}
            frame={frame}
            onBackgroundPress={activeBox ? showWholePage : openFullScreen}
          />
          {activeBox && (
            <PreviewButton
              icon="contract-outline"
              label={t('showWholePage')}
              style={styles.topRight}
              onPress={showWholePage}
            />
          )}
          <PreviewButton
            icon="expand-outline"
            label={t('openFullScreen')}
            style={styles.bottomRight}
            onPress={openFullScreen}
          />
        </>
      ) : (
        <PreviewFallback image={image} />
      )}
      {!activeBox && <OriginalFileButton invoice={invoice} />}
      {isFullScreen && (
        <FullScreenViewer
          pageCount={invoice.pageCount}
          initialPageIndex={pageIndex}
          getPagePath={(index) => getPreviewPagePath(invoice.id, index)}
          onClose={() => setIsFullScreen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  topRight: { right: 0, top: 0 },
  bottomRight: { right: 0, bottom: 0 },
});
