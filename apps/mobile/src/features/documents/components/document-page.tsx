import { Image } from 'expo-image';
import { View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useCachedImage } from '@/features/sync/hooks/use-server-files';
import { commonTranslations, useTranslations } from '@/i18n';
import { RADIUS, SPACING, createStyles } from '@/theme';

import { DocumentProgress } from './document-progress';
import { documentTranslations } from '../translations';

import type { ReactNode } from 'react';

const A4_ASPECT_RATIO = 210 / 297;

interface DocumentPageProps {
  apiPath: string;
  label: string;
  onPress: () => void;
}

export function DocumentPage({ apiPath, label, onPress }: DocumentPageProps): ReactNode {
  const styles = useStyles();
  const t = useTranslations(documentTranslations);
  const tCommon = useTranslations(commonTranslations);
  const { uri, isUnavailable, error, retry } = useCachedImage(apiPath);

  function renderContent(): ReactNode {
    if (isUnavailable) {
      return <EmptyState icon="cloud-offline-outline" title={tCommon('needsConnection')} />;
    }
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (!uri) return <DocumentProgress message={tCommon('loading')} />;
    return (
      <Touchable
        aria-label={label}
        accessibilityHint={t('enlargeHint')}
        onPress={onPress}
        style={styles.image}
      >
        <Image source={{ uri }} recyclingKey={uri} contentFit="contain" style={styles.image} />
      </Touchable>
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.paper}>{renderContent()}</View>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  paper: {
    aspectRatio: A4_ASPECT_RATIO,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.xs,
    backgroundColor: colors.card,
  },
  image: { flex: 1 },
}));
