import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING, useTheme } from '@/theme';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { RowLabel } from './row-label';
import { Text } from './text';
import { Touchable } from './touchable';

import type { ReactNode } from 'react';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  trailing?: ReactNode;
  onPress?: () => unknown;
  isDestructive?: boolean;
  disabled?: boolean;
  isBusy?: boolean;
}

export function SettingsRow({
  icon,
  label,
  description,
  value,
  trailing,
  onPress,
  isDestructive,
  disabled,
  isBusy,
}: SettingsRowProps): ReactNode {
  const { colors, tones } = useTheme();

  const content = (
    <>
      <IconTile icon={icon} size={36} colors={isDestructive ? tones.danger : tones.accent} />
      <RowLabel
        label={label}
        description={description}
        color={isDestructive ? 'danger' : 'textPrimary'}
      />
      {value ? (
        <Text variant="callout" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ? <View>{trailing}</View> : null}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      aria-busy={isBusy}
      accessibilityHint={description}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name="chevron-forward" color={colors.textTertiary} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  value: { maxWidth: '45%' },
});
