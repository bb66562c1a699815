import { accountEndpoints, invoiceEndpoints } from '@shipiao/domain';
import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { SYNC_INTERVAL_MS } from '@/features/sync/sync-interval';
import { ApiError } from '@/services/api/api-error';

import { createInMemoryBackend } from '../fakes/in-memory-backend';
import { pressControl } from './support/actions';
import { advanceTime, renderApp } from './support/render-app';

test('a signed-out user sees a single sign-in button', async () => {
  await renderApp({ isSignedIn: false });

  expect(screen.getAllByRole('button')).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Sign in with Apple' })).toBeOnTheScreen();
});

test('signing in opens Invoices and keeps the token in secure storage', async () => {
  await renderApp({ isSignedIn: false });

  await pressControl('Sign in with Apple');

  expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
  expect(SecureStore.getItem('session')).toContain('new-session-token');
});

test('a failed sign-in offers Retry', async () => {
  const backend = createInMemoryBackend();
  backend.rejectNextRequest(accountEndpoints.signIn, new ApiError('invalid_identity_token'));
  await renderApp({ backend, isSignedIn: false });

  await pressControl('Sign in with Apple');
  await pressControl('Retry');

  expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
});

test('canceling the Apple prompt shows no error', async () => {
  await renderApp({ isSignedIn: false, services: { requestAppleCredential: async () => null } });

  await pressControl('Sign in with Apple');

  expect(screen.getAllByRole('button')).toHaveLength(1);
});

test('an expired session leads to sign-in and says why', async () => {
  const backend = createInMemoryBackend();
  await renderApp({ backend });

  backend.rejectNextRequest(invoiceEndpoints.listChanges, new ApiError('unauthorized'));
  await advanceTime(SYNC_INTERVAL_MS);

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  expect(SecureStore.getItem('session')).toBeNull();
});

test('the crash reporter is given the user id only', async () => {
  const backend = createInMemoryBackend();
  const crashReporter = { setUser: jest.fn(), reportError: jest.fn() };

  await renderApp({ backend, services: { crashReporter } });

  expect(crashReporter.setUser.mock.calls).toEqual([[backend.user.id]]);
});
