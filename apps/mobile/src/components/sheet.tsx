import { ModalLayer } from './modal-layer';
import { SheetPanel, type SheetProps } from './sheet-panel';
import { useExitDelay } from './use-exit-delay';

import type { ReactNode } from 'react';

/** A modal bottom sheet. Its children mount each time it opens, so their state starts fresh. */
export function Sheet(props: SheetProps): ReactNode {
  const isMounted = useExitDelay(props.isVisible);
  if (!isMounted) return null;

  return (
    <ModalLayer label={props.title} onRequestClose={props.onClose}>
      <SheetPanel {...props} />
    </ModalLayer>
  );
}
