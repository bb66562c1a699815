import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppServicesContext, type AppServices } from '@/services/app-services';
import { startSession } from '@/stores/session-store';

import { createInMemoryBackend, type InMemoryBackend } from '../../fakes/in-memory-backend';

import type * as Linking from 'expo-linking';

const STARTUP_DURATION_MS = 50;

interface RenderAppOptions {
  backend?: InMemoryBackend;
  url?: string;
  /** The URL that the system launches the app with. It replaces `url`. */
  launchUrl?: string;
  isSignedIn?: boolean;
  services?: Partial<AppServices>;
}

/** Advances the fake clock and applies the resulting renders. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes against `backend` and waits for the first sync. */
export async function renderApp({
  backend = createInMemoryBackend(),
  url = '/invoices',
  launchUrl,
  isSignedIn = true,
  services: serviceOverrides,
}: RenderAppOptions = {}): Promise<ReturnType<typeof renderRouter>> {
  const services: AppServices = {
    requestAppleCredential: async () => ({ identityToken: 'identity-token', nonce: 'nonce' }),
    createApiClient: backend.createApiClient,
    crashReporter: {
      setUser: jest.fn(),
      reportError(error) {
        throw error;
      },
    },
    ...serviceOverrides,
  };
  if (isSignedIn) await startSession({ token: 'session-token', user: backend.user });

  if (launchUrl) {
    jest
      .spyOn(jest.requireMock<typeof Linking>('expo-linking'), 'getLinkingURL')
      .mockReturnValue(launchUrl);
  }

  const result = renderRouter('./apps/mobile/src/app', {
    // With null, the router asks the system for the launch URL, as it does on a phone.
    initialUrl: launchUrl ? (null as never) : url,
    wrapper: ({ children }) => <AppServicesContext value={services}>{children}</AppServicesContext>,
  });
  // The first step restores the cache, and the second runs the queries that waited for it.
  await advanceTime(STARTUP_DURATION_MS);
  await advanceTime(STARTUP_DURATION_MS);
  return result;
}
