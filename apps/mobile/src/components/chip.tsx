import { View } from 'react-native';

import { commonTranslations, useTranslations } from '@/i18n';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, createStyles, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

import type { ReactNode } from 'react';

const PILL_HEIGHT = 32;
const PILL_INSET = (MIN_TOUCH_SIZE - PILL_HEIGHT) / 2;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a checkbox. Without it the chip is a button. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Tints the chip even when it is not selected. */
  tone?: Tone;
  onClear?: () => void;
  disabled?: boolean;
}

/** The pill is drawn inside a taller touch target, so rows of chips need no vertical gap. */
export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  tone,
  onClear,
  disabled,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const t = useTranslations(commonTranslations);
  const activeTone = tone ?? (isSelected ? 'accent' : undefined);
  const colorRole = activeTone ?? 'textSecondary';

  return (
    <View style={styles.chip}>
      <View
        style={[
          styles.pill,
          activeTone && { backgroundColor: tones[activeTone].background },
          (isSelected || onClear) && { borderColor: colors[colorRole] },
        ]}
      />
      <Touchable
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-label={label}
        aria-checked={isSelected}
        disabled={disabled}
        onPress={onPress}
        style={[styles.content, onClear && styles.contentBeforeClear]}
      >
        {icon && <Icon name={icon} size={16} color={colors[colorRole]} />}
        <Text variant="calloutMedium" color={colorRole} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={12} color={colors[colorRole]} />}
      </Touchable>
      {onClear && (
        <Touchable
          aria-label={t('clearValue', { value: label })}
          hitSlop={{ left: MIN_TOUCH_SIZE - PILL_HEIGHT }}
          onPress={onClear}
          style={styles.clearButton}
        >
          <Icon name="close" size={16} color={colors[colorRole]} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: { flexDirection: 'row', minHeight: MIN_TOUCH_SIZE, maxWidth: '100%' },
  pill: {
    position: 'absolute',
    top: PILL_INSET,
    bottom: PILL_INSET,
    left: 0,
    right: 0,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
  },
  contentBeforeClear: { paddingRight: 0 },
  label: { flexShrink: 1 },
  clearButton: { width: PILL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
}));
