import { hash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { requestAppleCredential } from '@/features/auth/apple-sign-in';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const SETTINGS = { serverUrl: 'https://api.example.com', appleServicesId: 'com.example.web' };

function stubRedirect(params) {
  openAuthSessionAsync.mockImplementation(async (authUrl, returnUrl) => {
    const state = new URL(authUrl).searchParams.get('state');
    return { type: 'success', url: `${returnUrl}?${new URLSearchParams({ state, ...params })}` };
  });
}

it("Apple receives the nonce's hash and the server's callback", async () => {
  stubRedirect({ id_token: 'token', code: 'code' });

  const credential = await requestAppleCredential(SETTINGS);

  const [authUrl] = openAuthSessionAsync.mock.calls[0];
  expect(credential).toMatchObject({ identityToken: 'token', authorizationCode: 'code' });
  expect(Object.fromEntries(new URL(authUrl).searchParams)).toMatchObject({
    client_id: 'com.example.web',
    redirect_uri: 'https://api.example.com/auth/apple/callback',
    response_type: 'code id_token',
    response_mode: 'form_post',
    nonce: hash('sha256', credential.nonce),
  });
});

it('a redirect with another state is rejected', async () => {
  stubRedirect({ id_token: 'token', state: 'other' });

  await expect(requestAppleCredential(SETTINGS)).rejects.toThrow('state_mismatch');
});

it("Cancel on Apple's page is not an error", async () => {
  stubRedirect({ error: 'user_cancelled_authorize' });

  await expect(requestAppleCredential(SETTINGS)).resolves.toBeNull();
});

it('closing the browser is not an error', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });

  await expect(requestAppleCredential(SETTINGS)).resolves.toBeNull();
});
