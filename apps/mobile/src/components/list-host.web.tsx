import { useIsFocused } from 'expo-router';
import { Activity, type PropsWithChildren, type ReactNode } from 'react';

/**
 * On web a covered screen has `display: none`, where FlashList would measure every row as 0 high,
 * mount hundreds of them and stick the wrong header. A hidden Activity suspends its measuring.
 */
export function ListHost({ children }: PropsWithChildren): ReactNode {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
