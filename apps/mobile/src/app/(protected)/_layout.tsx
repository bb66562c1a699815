import { Stack } from 'expo-router';

import { useStackScreenOptions } from '@/navigation/use-stack-screen-options';
import { SessionProvider } from '@/providers/session-provider';
import { useSessionStore } from '@/stores/session-store';
import { DURATION_MS } from '@/theme';

import type { ReactNode } from 'react';

// A link straight into a modal still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

// Modals are cards that slide up. iOS would put any screen pushed from a native modal behind it.
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: DURATION_MS.normal,
} as const;

export default function ProtectedLayout(): ReactNode {
  const session = useSessionStore((state) => state.session);
  const screenOptions = useStackScreenOptions();
  if (!session) return null;

  return (
    <SessionProvider key={session.token} session={session}>
      <Stack
        screenOptions={({ route }) => ({
          ...screenOptions,
          ...(route.name.startsWith('(modals)/') && MODAL_OPTIONS),
        })}
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        <Stack.Screen name="(modals)/capture" options={{ headerShown: false }} />
      </Stack>
    </SessionProvider>
  );
}
