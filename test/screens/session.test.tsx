import { accountEndpoints, invoiceEndpoints } from '@shipiao/domain';
import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

import { CHECKING_SYNC_INTERVAL_MS, SYNC_INTERVAL_MS } from '@/features/sync/sync-interval';
import { ApiError } from '@/services/api/api-error';

import { createInMemoryBackend } from '../fakes/in-memory-backend';
import { createInvoice } from '../fakes/records';
import { pressControl } from './support/actions';
import { setOnline } from './support/network';
import { advanceTime, renderApp } from './support/render-app';

it('a signed-out user sees a single sign-in button', async () => {
  await renderApp({ isSignedIn: false });

  expect(screen.getAllByRole('button')).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Sign in with Apple' })).toBeOnTheScreen();
});

it('signing in opens Invoices and keeps the token in secure storage', async () => {
  await renderApp({ isSignedIn: false });

  await pressControl('Sign in with Apple');

  expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
  expect(SecureStore.getItem('session')).toContain('new-session-token');
});

it('a failed sign-in offers Retry', async () => {
  const backend = createInMemoryBackend();
  backend.rejectNextRequest(accountEndpoints.signIn, new ApiError('invalid_identity_token'));
  await renderApp({ backend, isSignedIn: false });

  await pressControl('Sign in with Apple');
  await pressControl('Retry');

  expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
});

it('canceling the Apple prompt shows no error', async () => {
  await renderApp({ isSignedIn: false, services: { requestAppleCredential: async () => null } });

  await pressControl('Sign in with Apple');

  expect(screen.getAllByRole('button')).toHaveLength(1);
});

it('an expired session leads to sign-in and says why', async () => {
  const backend = createInMemoryBackend();
  await renderApp({ backend });

  backend.rejectNextRequest(invoiceEndpoints.listChanges, new ApiError('unauthorized'));
  await advanceTime(SYNC_INTERVAL_MS);

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  expect(SecureStore.getItem('session')).toBeNull();
});

it('the crash reporter is given the user id only', async () => {
  const backend = createInMemoryBackend();
  const crashReporter = { setUser: jest.fn(), reportError: jest.fn() };

  await renderApp({ backend, services: { crashReporter } });

  expect(crashReporter.setUser.mock.calls).toEqual([[backend.user.id]]);
});

it('a render error is reported and offers Retry', async () => {
  const backend = createInMemoryBackend({ invoices: [createInvoice({ riskFlags: null })] });
  const crashReporter = { setUser: jest.fn(), reportError: jest.fn() };
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  await renderApp({ backend, services: { crashReporter } });
  consoleError.mockRestore();

  expect(crashReporter.reportError).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('a pending verification is polled more often', async () => {
  const invoice = createInvoice({ verifyStatus: 'checking' });
  const backend = createInMemoryBackend({ invoices: [invoice] });
  await renderApp({ backend });

  backend.updateInvoice(invoice.id, { verifyStatus: 'genuine' });
  await advanceTime(CHECKING_SYNC_INTERVAL_MS);

  expect(screen.getByText('Genuine')).toBeOnTheScreen();
});

it('invoices are listed when the app starts offline', async () => {
  const invoice = createInvoice();
  (await renderApp({ backend: createInMemoryBackend({ invoices: [invoice] }) })).unmount();

  setOnline(false);
  await renderApp();

  expect(screen.getByText(invoice.sellerName)).toBeOnTheScreen();
});

it('signing out deletes the offline copy', async () => {
  const backend = createInMemoryBackend({ invoices: [createInvoice()] });
  const cache = createMMKV({ id: `cache-${backend.user.id}` });
  await renderApp({ backend, url: '/settings' });
  expect(cache.getAllKeys()).not.toEqual([]);

  await pressControl('Sign out');
  await pressControl('Sign out');
  await advanceTime(SYNC_INTERVAL_MS);

  expect(cache.getAllKeys()).toEqual([]);
});
