import { View } from 'react-native';

import { EMPHASIS_BORDER_WIDTH, RADIUS, createStyles, useTheme } from '@/theme';

import { Icon } from './icon';

import type { ReactNode } from 'react';

/** Decorative: the pressable parent carries the role and the checked state. */
export function CheckCircle({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={16} color={colors.onAccent} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: EMPHASIS_BORDER_WIDTH,
    borderColor: colors.controlBorder,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
