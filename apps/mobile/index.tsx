import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { loadAppSettings } from '@/app-settings';
import { requestAppleCredential } from '@/features/auth/apple-sign-in';
import { App } from '@/root';
import { createHttpApiClientFactory } from '@/services/api/http-api-client';
import { createCrashReporter } from '@/services/crash-reporter';

import type { AppServices } from '@/services/app-services';

const settings = loadAppSettings();

const services: AppServices = {
  requestAppleCredential: () => requestAppleCredential(settings),
  createApiClient: createHttpApiClientFactory(settings.serverUrl),
  crashReporter: createCrashReporter(settings.bugsnagApiKey),
};

registerRootComponent(() => <App services={services} />);
