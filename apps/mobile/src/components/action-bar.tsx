import { BarItem } from './bar-item';
import { BottomBar } from './bottom-bar';

import type { IconName } from './icon';
import type { ReactNode } from 'react';

export interface BarAction {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  disabled?: boolean;
  isDestructive?: boolean;
}

interface ActionBarProps {
  actions: readonly BarAction[];
  note?: string;
}

export function ActionBar({ actions, note }: ActionBarProps): ReactNode {
  return (
    <BottomBar note={note}>
      {actions.map(({ isDestructive, ...action }) => (
        <BarItem key={action.label} {...action} color={isDestructive ? 'danger' : 'accent'} />
      ))}
    </BottomBar>
  );
}
