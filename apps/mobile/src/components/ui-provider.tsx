import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useLanguageSync } from '@/i18n';
import { ThemeProvider } from '@/theme/theme-provider';

import { ConfirmDialog } from './confirm-dialog';
import { ToastHost } from './toast-host';

import type { PropsWithChildren, ReactNode } from 'react';

/** Provides what the components in this directory need. Mount it once, around the navigator. */
export function UiProvider({ children }: PropsWithChildren): ReactNode {
  useLanguageSync();

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          {children}
          <ConfirmDialog />
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
