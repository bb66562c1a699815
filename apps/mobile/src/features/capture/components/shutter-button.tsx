import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/touchable';
import { useTranslations } from '@/i18n';
import { RADIUS } from '@/theme';

import { captureTranslations } from '../translations';

import type { ReactNode } from 'react';

interface ShutterButtonProps {
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton(props: ShutterButtonProps): ReactNode {
  const t = useTranslations(captureTranslations);
  return (
    <Touchable {...props} aria-label={t('shutter')} style={styles.ring}>
      <View style={styles.disc} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: 'white',
  },
  disc: { width: 58, height: 58, borderRadius: RADIUS.pill, backgroundColor: 'white' },
});
