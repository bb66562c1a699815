import { useEffect, useState } from 'react';

import { DURATION_MS } from '@/theme';

/** Returns true while `isVisible`, and afterwards for the duration of an exit animation. */
export function useExitDelay(isVisible: boolean): boolean {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isVisible || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), DURATION_MS.normal);
    return () => clearTimeout(timer);
  }, [isVisible, isMounted]);

  return isMounted;
}
