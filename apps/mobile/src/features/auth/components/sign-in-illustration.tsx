import { View } from 'react-native';

import { StatusBadge } from '@/features/invoices/components/status-badge';
import { TypeTile } from '@/features/invoices/components/type-tile';
import { createStyles, RADIUS, SHADOWS, SPACING } from '@/theme';

import type { ReactNode } from 'react';

// In paint order: the last card is in front.
const CARDS = [
  { type: 'train', translateX: -62, translateY: -26, rotate: '-8deg', hasBadge: false },
  { type: 'air_itinerary', translateX: 62, translateY: -26, rotate: '8deg', hasBadge: false },
  { type: 'vat_special', translateX: 0, translateY: 26, rotate: '0deg', hasBadge: true },
] as const;

export function SignInIllustration(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      {CARDS.map(({ type, translateX, translateY, rotate, hasBadge }) => (
        <View
          key={type}
          style={[styles.card, { transform: [{ translateX }, { translateY }, { rotate }] }]}
        >
          <View style={styles.heading}>
            <TypeTile type={type} size={32} />
            <View style={styles.bars}>
              <View style={styles.bar} />
              <View style={[styles.bar, styles.shortBar]} />
            </View>
          </View>
          {hasBadge && (
            <View style={styles.badge}>
              <StatusBadge status="genuine" />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  frame: { height: 156, alignItems: 'center', justifyContent: 'center' },
  card: {
    position: 'absolute',
    width: 148,
    height: 92,
    justifyContent: 'space-between',
    padding: SPACING.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: tones.neutral.background,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bars: { flex: 1, gap: 6 },
  bar: { height: 8, borderRadius: RADIUS.pill, backgroundColor: tones.neutral.background },
  shortBar: { width: '60%' },
  badge: { alignSelf: 'flex-end' },
}));
