import { View } from 'react-native';

import { Sheet } from './sheet';
import { SheetRow, type SheetRowProps } from './sheet-row';

import type { ReactNode } from 'react';

export type MenuItem = SheetRowProps;

interface MenuProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  items: readonly MenuItem[];
}

export function Menu({ items, ...sheetProps }: MenuProps): ReactNode {
  function selectItem(item: MenuItem): void {
    sheetProps.onClose();
    item.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <View>
        {items.map((item) => (
          <SheetRow key={item.label} {...item} onPress={() => selectItem(item)} />
        ))}
      </View>
    </Sheet>
  );
}
