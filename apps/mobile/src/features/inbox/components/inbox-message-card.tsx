import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { commonTranslations, useDateFormatter, useTranslations } from '@/i18n';
import { SPACING } from '@/theme';

import { isRepeatedMessage } from '../message-attention';
import { inboxTranslations } from '../translations';
import { SkippedPartRow } from './skipped-part-row';

import type { InboxMessage } from '@shipiao/domain';
import type { ReactNode } from 'react';

const RESULT_BADGES = {
  imported: { tone: 'success', icon: 'checkmark-circle' },
  no_invoice: { tone: 'warning', icon: 'help-circle' },
  repeated: { tone: 'neutral', icon: 'copy-outline' },
  rejected: { tone: 'danger', icon: 'close-circle' },
} as const;

export function InboxMessageCard({ message }: { message: InboxMessage }): ReactNode {
  const t = useTranslations(inboxTranslations);
  const tCommon = useTranslations(commonTranslations);
  const { formatDateTime } = useDateFormatter();
  const { fromDomain, receivedAt, invoiceCount, skippedParts } = message;
  const result = isRepeatedMessage(message) ? 'repeated' : message.result;

  return (
    <Card>
      <View accessible style={styles.header}>
        <View style={styles.summary}>
          <Text variant="bodyMedium" numberOfLines={1}>
            {fromDomain || t('unknownSender')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDateTime(receivedAt)}
            {invoiceCount > 0 && ` · ${tCommon('invoiceCount', { count: invoiceCount })}`}
          </Text>
        </View>
        <Badge label={t(`results.${result}`)} {...RESULT_BADGES[result]} />
      </View>
      {result === 'no_invoice' && skippedParts.length === 0 && (
        <Text variant="caption" color="textSecondary">
          {t('noFiles')}
        </Text>
      )}
      {skippedParts.map((part, index) => (
        <SkippedPartRow key={index} part={part} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  summary: { flex: 1 },
});
