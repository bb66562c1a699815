import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { ZoomableImage } from '@/components/zoomable-image';
import { useCachedImage } from '@/features/sync/hooks/use-server-files';
import { commonTranslations, useTranslations } from '@/i18n';
import { useTheme } from '@/theme';

import type { ReactElement } from 'react';

interface ViewerPageProps {
  apiPath: string;
  label: string;
  rotation: number;
}

export function ViewerPage({ apiPath, ...imageProps }: ViewerPageProps): ReactElement {
  const t = useTranslations(commonTranslations);
  const { colors } = useTheme();
  const { uri, isUnavailable, error, retry } = useCachedImage(apiPath);

  if (uri) return <ZoomableImage uri={uri} {...imageProps} />;
  if (isUnavailable)
    return <EmptyState icon="cloud-offline-outline" title={t('needsConnection')} />;
  if (error) return <ErrorState error={error} onRetry={retry} />;
  return (
    <ActivityIndicator aria-label={t('loading')} color={colors.accent} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
