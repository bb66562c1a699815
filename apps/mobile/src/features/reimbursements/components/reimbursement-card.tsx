import { formatMoney, type Reimbursement } from '@shipiao/domain';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import { useTranslations } from '@/i18n';
import { SPACING, useLayout, useTheme } from '@/theme';

import { StateBadge } from './state-badge';
import { useReimbursementSummary } from '../hooks/use-reimbursement-summary';
import { STATE_APPEARANCES } from '../state-appearances';
import { reimbursementTranslations } from '../translations';

import type { ReactNode } from 'react';

interface ReimbursementCardProps {
  reimbursement: Reimbursement;
  disabled?: boolean;
  onPress: (reimbursement: Reimbursement) => void;
}

export function ReimbursementCard({
  reimbursement,
  disabled,
  onPress,
}: ReimbursementCardProps): ReactNode {
  const t = useTranslations(reimbursementTranslations);
  const summary = useReimbursementSummary(reimbursement);
  const { tones } = useTheme();
  const { isLargeText, isNarrow } = useLayout();
  const lineStyle = isLargeText ? styles.stackedLine : styles.line;
  const { title, state, totalAmount } = reimbursement;
  const amount = formatMoney(totalAmount);

  return (
    <Card
      aria-label={[title, amount, summary, t(`states.${state}`)].join(', ')}
      disabled={disabled}
      onPress={() => onPress(reimbursement)}
      style={styles.card}
    >
      {!isNarrow && <IconTile icon="wallet" colors={tones[STATE_APPEARANCES[state].tone]} />}
      <View style={styles.lines}>
        <View style={lineStyle}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.leading}>
            {title}
          </Text>
          <Text variant="amount">{amount}</Text>
        </View>
        <View style={lineStyle}>
          <Text variant="caption" color="textSecondary" style={styles.leading}>
            {summary}
          </Text>
          <StateBadge state={state} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  lines: { flex: 1, gap: SPACING.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  stackedLine: { gap: SPACING.xs },
  leading: { flexShrink: 1 },
});
