import { createContext, use } from 'react';

import type { ApiClientFactory } from './api/api-client';
import type { accountEndpoints, EndpointRequest } from '@shipiao/domain';

export type AppleCredential = EndpointRequest<typeof accountEndpoints.signIn>['body'];

export interface CrashReporter {
  setUser(userId: string | null): void;
  reportError(error: Error): void;
}

/** The external dependencies that an entry point passes to `<App>`. */
export interface AppServices {
  /** Resolves with null if the user cancels. */
  requestAppleCredential: () => Promise<AppleCredential | null>;
  createApiClient: ApiClientFactory;
  crashReporter: CrashReporter;
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('useAppServices must be called inside <App services>');
  return services;
}
