import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING, createStyles } from '@/theme';

import { Text } from './text';

import type { ReactNode } from 'react';

interface BottomBarProps {
  /** Shown below the row, for example to say why its actions are disabled. */
  note?: string;
  rowStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The surface of footers, action bars and the tab bar. It takes the bottom safe area. */
export function BottomBar({ note, rowStyle, children }: BottomBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={[styles.row, rowStyle]}>{children}</View>
      {note ? (
        <Text variant="caption" color="textSecondary" align="center" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  row: { ...CONTENT_COLUMN, flexDirection: 'row' },
  note: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
}));
