import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useTranslations } from '@/i18n';
import { useIsOnline } from '@/services/connectivity';

import { reviewTranslations } from '../translations';

import type { ReactNode } from 'react';

interface UnrecognizedStateProps {
  isPhoto: boolean;
  onRetake: () => Promise<void>;
  onEnterManually: () => void;
}

export function UnrecognizedState({
  isPhoto,
  onRetake,
  onEnterManually,
}: UnrecognizedStateProps): ReactNode {
  const t = useTranslations(reviewTranslations);
  const isOnline = useIsOnline();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="scan-outline"
        title={t('nothingReadTitle')}
        message={t(isPhoto ? 'nothingReadPhoto' : 'nothingReadFile')}
      >
        {isPhoto && (
          <Button
            label={t('retake')}
            icon="camera-outline"
            disabled={!isOnline}
            onPress={onRetake}
          />
        )}
        <Button
          label={t('enterByHand')}
          icon="create-outline"
          variant={isPhoto ? 'outlined' : 'filled'}
          onPress={onEnterManually}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
