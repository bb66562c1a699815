import { ExpoRoot } from 'expo-router';

import { AppServicesContext, type AppServices } from '@/services/app-services';

import type { ReactNode } from 'react';

const routes = require.context('./app', true, /\.tsx?$/);

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <AppServicesContext value={services}>
      <ExpoRoot context={routes} />
    </AppServicesContext>
  );
}
