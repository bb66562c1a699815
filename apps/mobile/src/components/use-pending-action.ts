import { useRef, useState } from 'react';

interface PendingAction {
  isPending: boolean;
  runAction: () => void;
}

/** Ignores further calls while the promise that `action` returned is pending. */
export function usePendingAction(action: () => unknown): PendingAction {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the state update renders.
  const isPendingRef = useRef(false);

  function setPending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runAction(): void {
    if (isPendingRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    setPending(true);
    void result.finally(() => setPending(false));
  }

  return { isPending, runAction };
}
