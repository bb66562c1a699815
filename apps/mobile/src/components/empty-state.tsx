import { View } from 'react-native';

import { RADIUS, SPACING, createStyles, useTheme } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

import type { ReactNode } from 'react';

const MAX_TEXT_WIDTH = 320;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons, stacked below the message. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Icon name={icon} size={40} color={colors.accent} />
      </View>
      <Text role="heading" variant="title" align="center" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text variant="callout" color="textSecondary" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ hues }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xxxl,
    paddingHorizontal: SPACING.lg,
  },
  circle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: hues.blue.background,
  },
  text: { maxWidth: MAX_TEXT_WIDTH },
  actions: { minWidth: 200, maxWidth: '100%', gap: SPACING.md, marginTop: SPACING.sm },
}));
