import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { ModalLayer } from '@/components/modal-layer';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { ZoomableImage } from '@/components/zoomable-image';
import { commonTranslations, useTranslations } from '@/i18n';
import { DARK_THEME, SPACING, ThemeContext } from '@/theme';

import { ImageLoader } from './image-loader';
import { documentTranslations } from '../translations';

interface FullScreenViewerProps {
  pageCount: number;
  initialPageIndex: number;
  /** Returns the API path of a page image. */
  getPagePath: (pageIndex: number) => string;
  onClose: () => void;
}

/** Covers the window while it is mounted. It is dark in both themes. */
export function FullScreenViewer({
  pageCount,
  initialPageIndex,
  getPagePath,
  onClose,
}: FullScreenViewerProps): ReactNode {
  const t = useTranslations(documentTranslations);
  const tCommon = useTranslations(commonTranslations);
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const [rotation, setRotation] = useState(0);
  const pageLabel = t('page', { pageNumber: pageIndex + 1, pageCount });

  return (
    <ModalLayer label={t('fullScreen')} onRequestClose={onClose}>
      <ThemeContext value={DARK_THEME}>
        <Screen>
          <StatusBar style="light" />
          <View style={[styles.bar, { marginTop: insets.top }]}>
            <IconButton
              icon="close"
              label={tCommon('close')}
              color="textPrimary"
              onPress={onClose}
            />
            <IconButton
              icon="refresh"
              label={t('rotate')}
              color="textPrimary"
              onPress={() => setRotation((rotation + 90) % 360)}
            />
          </View>
          <ImageLoader key={pageIndex} apiPath={getPagePath(pageIndex)}>
            {(uri) => <ZoomableImage uri={uri} label={pageLabel} rotation={rotation} />}
          </ImageLoader>
          <View style={[styles.bar, styles.pager, { marginBottom: insets.bottom }]}>
            {pageCount > 1 && (
              <>
                <IconButton
                  icon="chevron-back"
                  label={t('previousPage')}
                  color="textPrimary"
                  disabled={pageIndex === 0}
                  onPress={() => setPageIndex(pageIndex - 1)}
                />
                <Text variant="calloutMedium" isTabular>
                  {pageLabel}
                </Text>
                <IconButton
                  icon="chevron-forward"
                  label={t('nextPage')}
                  color="textPrimary"
                  disabled={pageIndex === pageCount - 1}
                  onPress={() => setPageIndex(pageIndex + 1)}
                />
              </>
            )}
          </View>
        </Screen>
      </ThemeContext>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
  },
  pager: { justifyContent: 'center', gap: SPACING.lg },
});
