import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/root';
import { createHttpApiClientFactory } from '@/services/api/http-api-client';
import { DISABLED_CRASH_REPORTER } from '@/services/disabled-crash-reporter';

import { requestTestCredential, TestAccountDialog } from './mobile/test-sign-in';

import type { AppServices } from '@/services/app-services';
import type { ReactElement } from 'react';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:3000';

const services: AppServices = {
  requestAppleCredential: requestTestCredential,
  createApiClient: createHttpApiClientFactory(serverUrl),
  crashReporter: DISABLED_CRASH_REPORTER,
};

function DevApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <TestAccountDialog />
    </>
  );
}

registerRootComponent(DevApp);
