import { View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

import {
  EMPHASIS_BORDER_WIDTH,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
  createStyles,
  useTheme,
  type ColorRole,
} from '@/theme';

import { Icon } from './icon';
import { Text } from './text';

import type { ReactNode } from 'react';

/** Has no line height, which misaligns single-line inputs on iOS. The frame shows the focus. */
export const INPUT_TEXT_STYLE = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: 0,
  fontFamily: TYPOGRAPHY.body.fontFamily,
  fontSize: TYPOGRAPHY.body.fontSize,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const satisfies TextStyle;

export interface FieldProps {
  label: string;
  error?: string;
  /** Highlights a value that the user should check. An error takes precedence. */
  warning?: string;
  hint?: string;
  counter?: string;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  isFocused: boolean;
  children: ReactNode;
}

function getMessageColor(error?: string, warning?: string): ColorRole {
  if (error) return 'danger';
  return warning ? 'warning' : 'textTertiary';
}

/** The label, box and message around an input. */
export function FieldFrame({
  label,
  error,
  warning,
  hint,
  counter,
  trailing,
  containerStyle,
  isFocused,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const message = error || warning || hint;
  const messageColor = getMessageColor(error, warning);
  const hasWarning = messageColor === 'warning';

  return (
    <View style={[styles.field, containerStyle]}>
      <View style={styles.labelRow}>
        {hasWarning && <Icon name="alert-circle" size={16} color={colors.warning} />}
        <Text variant="captionMedium" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {counter ? (
          <Text variant="caption" color="textTertiary" isTabular>
            {counter}
          </Text>
        ) : null}
      </View>
      <View collapsable={false} style={[styles.box, Boolean(trailing) && styles.boxWithTrailing]}>
        <View
          style={[
            styles.outline,
            isFocused && styles.focused,
            hasWarning && styles.warning,
            Boolean(error) && styles.invalid,
          ]}
        />
        {children}
        {trailing}
      </View>
      {message ? (
        <Text variant="caption" color={messageColor} role={error ? 'alert' : undefined}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  field: { gap: SPACING.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
  },
  boxWithTrailing: { paddingRight: SPACING.xxs },
  // A separate layer, so a change of border width does not move the text.
  outline: {
    position: 'absolute',
    inset: 0,
    zIndex: -1,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderWidth: EMPHASIS_BORDER_WIDTH, borderColor: colors.brand },
  warning: {
    borderWidth: EMPHASIS_BORDER_WIDTH,
    borderColor: colors.warning,
    backgroundColor: tones.warning.background,
  },
  invalid: { borderColor: colors.danger },
}));
