import { router } from 'expo-router';
import { View } from 'react-native';

import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { createStyles, SPACING, useLayout, useTheme } from '@/theme';

import { UploadFailureActions } from './upload-failure-actions';
import { UploadProgressBar } from './upload-progress-bar';
import { UploadThumbnail } from './upload-thumbnail';
import { useUploadDescription } from '../hooks/use-upload-description';

import type { UploadItem } from '../upload-item';
import type { ReactNode } from 'react';

export function UploadRow({ item }: { item: UploadItem }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const { title, label, tone, icon } = useUploadDescription(item);
  const { state } = item;
  const hasFailed = state.status === 'failed';

  // A failed row has buttons of its own, so the card is not a second target.
  const pressProps = !hasFailed && {
    accessibilityLabel: `${title}, ${label}`,
    onPress: () => router.navigate(`/review/batch/${item.batchId}?uploadId=${item.id}`),
  };

  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard]} {...pressProps}>
      <View style={[styles.summary, isNarrow && styles.narrowSummary]}>
        <UploadThumbnail item={item} />
        <View style={styles.text}>
          <Text variant="bodyMedium" numberOfLines={1} ellipsizeMode="middle">
            {title}
          </Text>
          <View style={styles.status} role={hasFailed ? 'alert' : undefined}>
            {hasFailed ? (
              <>
                <Icon name={icon} size={16} color={colors[tone]} />
                <Text variant="captionMedium" color={tone} style={styles.reason}>
                  {label}
                </Text>
              </>
            ) : (
              <Badge label={label} tone={tone} icon={icon} isSpinning={icon === 'sync'} />
            )}
          </View>
        </View>
      </View>
      {state.status === 'uploading' && <UploadProgressBar progress={state.progress} />}
      {hasFailed && <UploadFailureActions item={item} />}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    minHeight: 78,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
  narrowCard: { paddingHorizontal: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  narrowSummary: { gap: SPACING.sm },
  text: { flex: 1, gap: SPACING.xs },
  status: { flexDirection: 'row', gap: SPACING.xs },
  reason: { flex: 1 },
}));
