import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { commonTranslations, useTranslations } from '@/i18n';
import { SPACING } from '@/theme';

import { captureTranslations } from '../translations';

import type { ReactNode } from 'react';

interface PhotoSheetProps {
  isVisible: boolean;
  title: string;
  uri: string;
  onRetake: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function PhotoSheet({ uri, onRetake, onRemove, ...sheetProps }: PhotoSheetProps): ReactNode {
  const t = useTranslations(captureTranslations);
  const tCommon = useTranslations(commonTranslations);
  const height = useWindowDimensions().height / 2;

  function runAndClose(action: () => void): void {
    // A second tap during the closing animation would remove the following photo.
    if (sheetProps.isVisible) action();
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <Image source={{ uri }} cachePolicy="none" contentFit="contain" style={{ height }} />
      <View style={styles.actions}>
        <Button
          variant="outlined"
          size="large"
          icon="trash-outline"
          label={tCommon('remove')}
          style={styles.action}
          onPress={() => runAndClose(onRemove)}
        />
        <Button
          size="large"
          icon="camera-outline"
          label={t('retake')}
          style={styles.action}
          onPress={() => runAndClose(onRetake)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.md },
  action: { flex: 1 },
});
