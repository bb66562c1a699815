import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { CheckCircle } from '@/components/check-circle';
import { Text } from '@/components/text';
import { DURATION_MS, EMPHASIS_BORDER_WIDTH, SPACING, createStyles, useLayout } from '@/theme';

import { TypeTile } from './type-tile';
import { useInvoiceDescription } from '../hooks/use-invoice-description';

import type { Invoice } from '@shipiao/domain';
import type { ReactNode } from 'react';

const TILE_SIZE = 44;
const CHECK_ENTER_ANIMATION = FadeIn.duration(DURATION_MS.fast);

interface InvoiceRowProps {
  invoice: Invoice;
  onPress: (invoice: Invoice) => void;
  onLongPress?: (invoice: Invoice) => void;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  /** Disables the row and shows why. */
  disabledReason?: string | null;
}

export function InvoiceRow({
  invoice,
  onPress,
  onLongPress,
  isSelected,
  disabledReason,
}: InvoiceRowProps): ReactNode {
  const styles = useStyles();
  const { isLargeText, isNarrow } = useLayout();
  const { title, amount, detail, status, marks, accessibilityLabel } =
    useInvoiceDescription(invoice);
  const isSelecting = isSelected !== undefined;
  const lineStyle = isLargeText ? styles.stackedLine : styles.line;

  return (
    <Card
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={disabledReason ? `${accessibilityLabel}, ${disabledReason}` : accessibilityLabel}
      disabled={Boolean(disabledReason)}
      onPress={() => onPress(invoice)}
      onLongPress={onLongPress && (() => onLongPress(invoice))}
      style={[
        styles.card,
        isNarrow && styles.narrowCard,
        isSelected && styles.selected,
        Boolean(disabledReason) && styles.disabled,
      ]}
    >
      {isSelecting && !disabledReason ? (
        <Animated.View entering={CHECK_ENTER_ANIMATION} style={styles.checkSlot}>
          <CheckCircle isChecked={isSelected} />
        </Animated.View>
      ) : (
        <TypeTile type={invoice.type} size={TILE_SIZE} />
      )}
      <View style={styles.lines}>
        <View style={lineStyle}>
          <Text variant="bodyMedium" numberOfLines={isLargeText ? 2 : 1} style={styles.title}>
            {title}
          </Text>
          <Text variant="amount">{amount}</Text>
        </View>
        <View style={[lineStyle, !isLargeText && styles.wrapping]}>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
          <Badge {...status} />
        </View>
        {marks.length > 0 && !disabledReason && (
          <View style={styles.marks}>
            {marks.map((mark) => (
              <Badge key={mark.label} {...mark} />
            ))}
          </View>
        )}
        {disabledReason ? (
          <Text variant="captionMedium" color="warning">
            {disabledReason}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  card: { flexDirection: 'row', alignItems: 'center', minHeight: 78, paddingVertical: SPACING.md },
  narrowCard: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  // An inset shadow thickens the border without moving the content.
  selected: {
    borderColor: colors.accent,
    backgroundColor: tones.accent.background,
    boxShadow: `inset 0 0 0 ${EMPHASIS_BORDER_WIDTH - 1}px ${colors.accent}`,
  },
  // Full opacity keeps the reason readable.
  disabled: { opacity: 1, backgroundColor: colors.background },
  checkSlot: { width: TILE_SIZE, alignItems: 'center' },
  lines: { flex: 1, gap: SPACING.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  stackedLine: { gap: SPACING.xs },
  wrapping: { flexWrap: 'wrap', gap: SPACING.xs },
  title: { flexShrink: 1 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
}));
