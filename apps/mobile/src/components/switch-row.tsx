import { StyleSheet, Switch, View } from 'react-native';

import { LIGHT_THEME, MIN_TOUCH_SIZE, SPACING, useTheme } from '@/theme';

import { RowLabel } from './row-label';

import type { ReactNode } from 'react';

const THUMB_COLOR = LIGHT_THEME.colors.surface;
// react-native-web reads the thumb color of a switched-on control from its own prop.
const THUMB_PROPS = { thumbColor: THUMB_COLOR, activeThumbColor: THUMB_COLOR };

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ label, description, ...switchProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <RowLabel label={label} description={description} />
      <Switch
        {...switchProps}
        {...THUMB_PROPS}
        aria-label={label}
        trackColor={{ false: colors.controlBorder, true: colors.accent }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
});
