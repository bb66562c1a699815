import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useTheme, type Tone } from '@/theme';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

import type { ReactNode } from 'react';

// Below this width the action wraps onto its own line.
const MIN_MESSAGE_WIDTH = 180;
// Light tints are close to the screen's background, so a faint border outlines the banner.
const BORDER_ALPHA_HEX = '33';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  title?: string;
  action?: { label: string; onPress: () => unknown };
}

export function Banner({ tone, icon, message, title, action }: BannerProps): ReactNode {
  const { foreground, background } = useTheme().tones[tone];

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[
        styles.banner,
        { backgroundColor: background, borderColor: foreground + BORDER_ALPHA_HEX },
      ]}
    >
      <View style={styles.content}>
        <Icon name={icon} color={foreground} />
        <View style={styles.texts}>
          {title ? (
            <Text variant="calloutMedium" color={tone} style={styles.title}>
              {title}
            </Text>
          ) : null}
          <Text variant="calloutMedium" color={tone} style={styles.message}>
            {message}
          </Text>
        </View>
      </View>
      {action && <Button {...action} variant="text" size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  content: { flexDirection: 'row', flexGrow: 1, flexBasis: MIN_MESSAGE_WIDTH, gap: SPACING.sm },
  texts: { flex: 1, gap: SPACING.xxs },
  title: { fontWeight: '600' },
  message: { fontWeight: '400' },
  action: { marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
});
