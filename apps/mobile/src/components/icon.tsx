import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { useTheme } from '@/theme';

import type { ComponentProps, ReactNode } from 'react';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. The fixed box keeps the layout stable while the icon font loads. */
export function Icon({ name, size = 20, color }: IconProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Ionicons
        name={name}
        size={size}
        color={color ?? colors.textSecondary}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
