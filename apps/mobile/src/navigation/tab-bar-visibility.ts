import { useLayoutEffect } from 'react';
import { create } from 'zustand';

const useTabBarStore = create(() => ({ hideRequestCount: 0 }));

function addHideRequests(delta: number): void {
  useTabBarStore.setState((state) => ({ hideRequestCount: state.hideRequestCount + delta }));
}

/** Hides the bottom tab bar while the calling component is mounted and `isHidden` is true. */
export function useHideTabBar(isHidden: boolean): void {
  useLayoutEffect(() => {
    if (!isHidden) return;
    addHideRequests(1);
    return () => addHideRequests(-1);
  }, [isHidden]);
}

export function useIsTabBarHidden(): boolean {
  return useTabBarStore((state) => state.hideRequestCount > 0);
}
