import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { TypeTile } from '@/features/invoices/components/type-tile';
import { commonTranslations, useTranslations } from '@/i18n';
import { SPACING, useTheme } from '@/theme';

import { useReviewContext } from '../../hooks/use-review-context';
import { reviewTranslations } from '../../translations';

import type { CachedImage } from '@/features/sync/hooks/use-cached-image';
import type { ReactNode } from 'react';

export function PreviewFallback({ image }: { image: CachedImage }): ReactNode {
  const t = useTranslations(reviewTranslations);
  const tCommon = useTranslations(commonTranslations);
  const { colors } = useTheme();
  const { invoice } = useReviewContext();

  if (!image.isUnavailable && !image.error) {
    return (
      <ActivityIndicator
        aria-label={tCommon('loading')}
        color={colors.textTertiary}
        style={styles.fallback}
      />
    );
  }
  return (
    <View style={styles.fallback}>
      <TypeTile type={invoice.type} />
      <Text variant="callout" color="textSecondary">
        {image.isUnavailable ? tCommon('needsConnection') : t('previewFailed')}
      </Text>
      {image.error && (
        <Button variant="text" size="small" label={tCommon('retry')} onPress={image.retry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fallback: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
