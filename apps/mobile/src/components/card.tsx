import { View, type ViewProps } from 'react-native';

import { RADIUS, SHADOWS, SPACING, createStyles } from '@/theme';

import { Touchable } from './touchable';

import type { ReactNode } from 'react';

interface CardProps extends ViewProps {
  onPress?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  isCompact?: boolean;
  /** Replaces the border with a shadow. */
  isRaised?: boolean;
}

export function Card({
  onPress,
  onLongPress,
  disabled,
  isCompact,
  isRaised,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    isRaised ? styles.raised : styles.outlined,
    isCompact && styles.compact,
    style,
  ];

  if (!onPress) return <View {...viewProps} style={cardStyle} />;
  return (
    <Touchable
      {...viewProps}
      disabled={disabled}
      onPress={onPress}
      onLongPress={onLongPress}
      style={cardStyle}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
  },
  outlined: { borderWidth: 1, borderColor: colors.border },
  raised: { boxShadow: SHADOWS.card },
  compact: { padding: SPACING.md },
}));
