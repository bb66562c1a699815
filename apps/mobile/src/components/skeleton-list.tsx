import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonTranslations, useTranslations } from '@/i18n';
import { CONTENT_COLUMN, DURATION_MS, LIST_CONTENT, RADIUS, SPACING } from '@/theme';

import { Card } from './card';
import { Skeleton } from './skeleton';

const CARD_COUNT = 6;

/** Appears after a short delay, so a fast load does not flash it. */
export function SkeletonList(): ReactNode {
  const t = useTranslations(commonTranslations);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DURATION_MS.fast);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={44} height={44} radius={RADIUS.md} />
          <View style={styles.lines}>
            <Skeleton width="80%" height={16} />
            <Skeleton width="50%" height={12} />
          </View>
          <Skeleton width={64} height={16} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { ...CONTENT_COLUMN, ...LIST_CONTENT, flexShrink: 1, overflow: 'hidden', gap: SPACING.sm },
  card: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: SPACING.sm },
});
