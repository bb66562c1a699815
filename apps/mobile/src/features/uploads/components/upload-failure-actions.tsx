import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { SPACING } from '@/theme';

import { useUploadActions } from '../hooks/use-upload-actions';

import type { UploadItem } from '../upload-item';
import type { ReactNode } from 'react';

export function UploadFailureActions({ item }: { item: UploadItem }): ReactNode {
  const { recoveryAction, removeAction } = useUploadActions(item);
  return (
    <View style={styles.row}>
      <Button variant="text" size="small" {...removeAction} />
      {recoveryAction && <Button variant="tinted" size="small" {...recoveryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
});
