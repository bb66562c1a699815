import { useIsFocused } from 'expo-router';
import { Suspense, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';

// React suspends on a promise that is rendered as a child.
const PENDING_FOREVER = new Promise<never>(() => undefined);

/**
 * On web a covered screen has `display: none`, where FlashList would measure every row as 0 high
 * and stick the wrong header. Suspending it keeps its state and stops it from measuring. A hidden
 * Activity would not do: it disposes the list, which then crashes if its data shrinks.
 */
export function ListHost({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const scrollerRef = useRef<EventTarget>(null);

  useEffect(() => {
    // react-native-web repeats the last scroll event after 100 ms. If the list is hidden by then,
    // it reports offset 0, so the real offset is reported again when the list returns.
    if (isFocused) scrollerRef.current?.dispatchEvent(new Event('scroll'));
  }, [isFocused]);

  return (
    <div
      style={{ display: 'contents' }}
      onScrollCapture={(event) => {
        scrollerRef.current = event.target;
      }}
    >
      <Suspense>
        {isFocused ? null : PENDING_FOREVER}
        {children}
      </Suspense>
    </div>
  );
}
