import { ScrollView, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING, createStyles, useLayout } from '@/theme';

import { Text } from './text';
import { Touchable } from './touchable';

import type { ReactNode } from 'react';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { isNarrow } = useLayout();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.segments}
      >
        {options.map((option) => {
          const isChecked = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={isChecked}
              onPress={() => onChange(option.value)}
              style={styles.touchTarget}
            >
              <View
                style={[
                  styles.segment,
                  isNarrow && styles.narrowSegment,
                  isChecked && styles.checked,
                ]}
              >
                <Text variant="calloutMedium" color={isChecked ? 'onAccent' : 'textSecondary'}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  // In the dark theme surfaceMuted equals the color of sheets, where the track would vanish.
  track: {
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: isDark ? colors.divider : colors.surfaceMuted,
  },
  segments: { flexGrow: 1, paddingHorizontal: SPACING.xxs },
  touchTarget: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
  },
  narrowSegment: { paddingHorizontal: SPACING.sm },
  checked: { backgroundColor: colors.accent },
}));
