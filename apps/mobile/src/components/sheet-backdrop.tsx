import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme';

import type { ReactNode } from 'react';

/** Hidden from screen readers, which use the sheet's translated Close button. */
export function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={[props.style, { backgroundColor: colors.overlay }]}
      />
    </View>
  );
}
