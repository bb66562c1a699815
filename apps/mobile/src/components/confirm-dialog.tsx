import { create } from 'zustand';

import { commonTranslations, useTranslations } from '@/i18n';

import { Button } from './button';
import { Dialog } from './dialog';

import type { ReactNode } from 'react';

interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmationStore = create<{ request: ConfirmationRequest | null }>(() => ({
  request: null,
}));

function settleRequest(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}

/** Resolves with true if the user confirms. A new request cancels the one that is showing. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  settleRequest(false);
  return new Promise((resolve) => {
    useConfirmationStore.setState({ request: { ...options, resolve } });
  });
}

/** Shows the dialogs of `requestConfirmation`. Mount it once, at the root. */
export function ConfirmDialog(): ReactNode {
  const t = useTranslations(commonTranslations);
  const request = useConfirmationStore((state) => state.request);
  if (!request) return null;

  return (
    <Dialog
      isVisible
      title={request.title}
      message={request.message}
      onClose={() => settleRequest(false)}
      actions={
        <>
          <Button
            variant="text"
            label={request.cancelLabel ?? t('cancel')}
            onPress={() => settleRequest(false)}
          />
          <Button
            variant={request.isDestructive ? 'destructive' : 'filled'}
            label={request.confirmLabel}
            onPress={() => settleRequest(true)}
          />
        </>
      }
    />
  );
}
