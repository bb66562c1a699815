import { StyleSheet } from 'react-native';

import { SPACING, useTheme } from '@/theme';

import { Icon, type IconName } from './icon';
import { RowLabel } from './row-label';
import { Text } from './text';
import { Touchable } from './touchable';

import type { ReactNode } from 'react';

export interface SheetRowProps {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  description?: string;
  value?: string;
  isDestructive?: boolean;
  isChecked?: boolean;
  disabled?: boolean;
}

export function SheetRow({
  label,
  onPress,
  icon,
  description,
  value,
  isDestructive,
  isChecked,
  disabled,
}: SheetRowProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      aria-selected={isChecked}
      accessibilityHint={description ?? value}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <Icon name={icon} size={24} color={isDestructive ? colors.danger : colors.accent} />}
      <RowLabel
        label={label}
        description={description}
        color={isDestructive ? 'danger' : 'textPrimary'}
      />
      {isChecked && <Icon name="checkmark" size={24} color={colors.accent} />}
      {value ? (
        <Text variant="callout" color="textSecondary" isTabular>
          {value}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.xs,
  },
});
