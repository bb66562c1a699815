import type { PropsWithChildren, ReactNode } from 'react';

/** Wraps a FlashList. On a phone a covered screen keeps its layout, so there is nothing to do. */
export function ListHost({ children }: PropsWithChildren): ReactNode {
  return children;
}
