import { View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { showErrorToast } from '@/components/toast';
import { useErrorMessages, useTranslations } from '@/i18n';
import { useIsOnline } from '@/services/connectivity';
import { createStyles, SPACING } from '@/theme';

import { useAddSkippedFile } from '../hooks/use-inbox-messages';
import { inboxTranslations } from '../translations';

import type { InboxMessage } from '@shipiao/domain';
import type { ReactNode } from 'react';

export function SkippedPartRow({
  part,
}: {
  part: InboxMessage['skippedParts'][number];
}): ReactNode {
  const t = useTranslations(inboxTranslations);
  const { getErrorCodeMessage } = useErrorMessages();
  const isOnline = useIsOnline();
  const addSkippedFile = useAddSkippedFile();
  const styles = useStyles();
  const { fileName, errorCode, fileKey } = part;

  return (
    <View style={styles.row}>
      <View style={styles.description}>
        <Text variant="calloutMedium" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {getErrorCodeMessage(errorCode)}
        </Text>
      </View>
      {fileKey !== null && (
        <Button
          label={t('addAnyway')}
          variant="tinted"
          size="small"
          disabled={!isOnline}
          onPress={() => addSkippedFile(fileKey).catch(showErrorToast)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  description: { flex: 1 },
}));
