import { StyleSheet, View } from 'react-native';

import { RADIUS, useTheme, type ColorPair } from '@/theme';

import { Icon, type IconName } from './icon';

import type { ReactNode } from 'react';

const DEFAULT_SIZE = 44;
const MAX_ICON_SIZE = 24;

interface IconTileProps {
  icon: IconName;
  colors?: ColorPair;
  size?: number;
}

export function IconTile({ icon, colors, size = DEFAULT_SIZE }: IconTileProps): ReactNode {
  const { tones } = useTheme();
  const { foreground, background } = colors ?? tones.accent;
  const scale = Math.min(1, size / DEFAULT_SIZE);

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: RADIUS.md * scale, backgroundColor: background },
      ]}
    >
      <Icon name={icon} size={Math.round(MAX_ICON_SIZE * scale)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
