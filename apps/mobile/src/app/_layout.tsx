import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { UiProvider } from '@/components/ui-provider';
import { startConnectivityMonitor } from '@/services/connectivity';
import { useSessionStore } from '@/stores/session-store';

export { RootErrorBoundary as ErrorBoundary } from '@/providers/root-error-boundary';

export default function RootLayout(): ReactNode {
  const isSignedIn = useSessionStore((state) => state.session !== null);

  useEffect(() => startConnectivityMonitor(), []);

  return (
    <UiProvider>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(protected)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </UiProvider>
  );
}
