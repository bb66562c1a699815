import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme';

import type { ReactNode } from 'react';

const PILL_HEIGHT = 28;

interface PreviewButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  caption?: string;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** A dark pill that stays legible on top of any photo. `style` positions it in a corner. */
export function PreviewButton({
  icon,
  label,
  caption,
  onPress,
  style,
}: PreviewButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.touchTarget, style]}>
      <View style={[styles.pill, Boolean(caption) && styles.captioned]}>
        <Icon name={icon} size={16} color="white" />
        {caption ? (
          <Text variant="captionMedium" style={styles.caption}>
            {caption}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { position: 'absolute', padding: (MIN_TOUCH_SIZE - PILL_HEIGHT) / 2 },
  pill: {
    minWidth: PILL_HEIGHT,
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: 'rgba(7, 11, 20, 0.64)',
  },
  captioned: { paddingHorizontal: SPACING.sm },
  caption: { color: 'white', paddingRight: SPACING.xxs },
});
