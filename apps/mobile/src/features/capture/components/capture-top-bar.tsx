import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { commonTranslations, useTranslations } from '@/i18n';
import { goBack } from '@/navigation/go-back';
import { SPACING } from '@/theme';

import type { PropsWithChildren, ReactNode } from 'react';

export function CaptureTopBar({ children }: PropsWithChildren): ReactNode {
  const t = useTranslations(commonTranslations);
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={t('close')} color="textPrimary" onPress={goBack} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.sm,
  },
});
