import { Stack } from 'expo-router';

import { useStackScreenOptions } from './use-stack-screen-options';

import type { ReactNode } from 'react';

/** The stack inside a tab. Its root screen draws its own TabHeader. */
export function TabStack(): ReactNode {
  return (
    <Stack screenOptions={useStackScreenOptions()}>
      <Stack.Screen name="index" options={{ headerShown: false }} />
    </Stack>
  );
}
