import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { requestConfirmation } from '@/components/confirm-dialog';
import { useTranslations } from '@/i18n';

import { discardTranslations } from './discard-translations';

interface DiscardOptions {
  title?: string;
  /** Runs after the user has agreed, and before the screen closes. */
  onDiscard?: () => Promise<void>;
}

interface DiscardGuard {
  /** Resolves with true if there is nothing to lose or the user agrees to lose it. */
  confirmDiscard: () => Promise<boolean>;
  /** Lets the screen close without a question, as after a successful save. */
  allowLeaving: () => void;
}

/** Asks before the screen is closed by a button, the back gesture or Android's back key. */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  { title, onDiscard }: DiscardOptions = {},
): DiscardGuard {
  const t = useTranslations(discardTranslations);
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    if (!hasUnsavedInput) return true;
    Keyboard.dismiss();
    const isConfirmed = await requestConfirmation({
      title: title ?? t('title'),
      confirmLabel: t('discard'),
      cancelLabel: t('keep'),
      isDestructive: true,
    });
    if (isConfirmed) await onDiscard?.();
    return isConfirmed;
  }

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    confirmDiscard,
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
