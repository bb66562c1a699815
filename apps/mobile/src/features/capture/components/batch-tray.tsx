import { MAX_CAPTURE_BATCH_SIZE } from '@shipiao/domain';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { commonTranslations, useTranslations } from '@/i18n';
import { SPACING } from '@/theme';

import { PhotoSheet } from './photo-sheet';
import { TRAY_THUMBNAIL_HEIGHT, TrayThumbnail } from './tray-thumbnail';
import { captureTranslations } from '../translations';

import type { CaptureSession } from '../hooks/use-capture-session';

interface BatchTrayProps {
  session: CaptureSession;
  isTakingPhoto: boolean;
}

export function BatchTray({ session, isTakingPhoto }: BatchTrayProps): ReactNode {
  const t = useTranslations(captureTranslations);
  const tCommon = useTranslations(commonTranslations);
  const scrollViewRef = useRef<ScrollView>(null);
  // The photo is kept while the sheet closes.
  const [sheet, setSheet] = useState({ isVisible: false, index: 0, uri: '' });
  const { photos } = session;

  return (
    <View style={styles.tray}>
      {photos.length === 0 ? (
        <Text variant="callout" color="textSecondary" style={styles.hint}>
          {t('batchHint')}
        </Text>
      ) : (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.thumbnails}
          onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
        >
          {photos.map((photo, index) => (
            <TrayThumbnail
              key={photo.id}
              photo={photo}
              label={t('photo', { number: index + 1 })}
              isRetaking={index === session.retakeIndex}
              onPress={(uri) => setSheet({ isVisible: true, index, uri })}
            />
          ))}
        </ScrollView>
      )}
      <Text
        variant="calloutMedium"
        isTabular
        style={styles.counter}
      >{`${photos.length} / ${MAX_CAPTURE_BATCH_SIZE}`}</Text>
      <Button
        label={tCommon('done')}
        disabled={photos.length === 0 || isTakingPhoto}
        onPress={session.submitTray}
      />
      <PhotoSheet
        isVisible={sheet.isVisible}
        title={t('photo', { number: sheet.index + 1 })}
        uri={sheet.uri}
        onRetake={() => session.startRetake(sheet.index)}
        onRemove={() => session.removePhoto(sheet.index)}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    minHeight: TRAY_THUMBNAIL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  hint: { flex: 1 },
  counter: { flexShrink: 0 },
  thumbnails: { gap: SPACING.sm },
});
