import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { commonTranslations, useTranslations } from '@/i18n';
import { useCurrentUser } from '@/providers/session-context';
import { SPACING } from '@/theme';

import { inboxTranslations } from '../translations';

import type { ReactNode } from 'react';

export function MailboxCard(): ReactNode {
  const t = useTranslations(inboxTranslations);
  const tCommon = useTranslations(commonTranslations);
  const { inboxAddress } = useCurrentUser();
  const [localPart, domain] = inboxAddress.split('@');

  async function copyAddress(): Promise<void> {
    if (await setStringAsync(inboxAddress)) showToast({ message: t('copied'), tone: 'success' });
  }

  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon="mail-outline" size={36} />
        <Text role="heading" style={styles.title}>
          {t('mailbox')}
        </Text>
        <Button
          label={tCommon('copy')}
          icon="copy-outline"
          variant="tinted"
          size="small"
          onPress={copyAddress}
        />
      </View>
      {/* Two texts make a long address wrap at the "@" instead of inside a word. */}
      <View accessible aria-label={inboxAddress} style={styles.address}>
        <Text variant="bodyMedium">{localPart}</Text>
        <Text variant="bodyMedium">@{domain}</Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {t('instructions')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  address: { flexDirection: 'row', flexWrap: 'wrap' },
});
