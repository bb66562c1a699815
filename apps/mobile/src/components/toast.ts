import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

import { translateError } from '@/i18n';

import type { Tone } from '@/theme';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

export interface ToastOptions {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown };
}

async function isScreenReaderEnabled(): Promise<boolean> {
  // Browsers cannot detect a screen reader; react-native-web always answers true.
  return Platform.OS !== 'web' && (await AccessibilityInfo.isScreenReaderEnabled());
}

/** Replaces the current toast. With a screen reader, one that has an action stays until closed. */
export function showToast(options: ToastOptions): void {
  const hasAction = options.action !== undefined;
  AccessibilityInfo.announceForAccessibility(options.message);

  void isScreenReaderEnabled().then((hasScreenReader) => {
    const isPersistent = hasAction && hasScreenReader;
    Toast.show({
      props: { ...options, isPersistent },
      autoHide: !isPersistent,
      visibilityTime: hasAction || options.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    });
  });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: translateError(error), tone: 'danger' });
}
