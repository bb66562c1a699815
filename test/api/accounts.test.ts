import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { accountEndpoints } from '@shipiao/domain';
import { createAppleTokenVerifier } from '@shipiao/server/accounts/apple-token';
import { sessions } from '@shipiao/server/accounts/tables';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { afterAll, describe, expect, it } from 'vitest';

import { startFakeAppleServer } from '../fakes/apple-server';
import { signIn } from '../support/api-client';
import { sendMail } from '../support/mail-client';
import { setUpTestServer } from '../support/test-server-hooks';

function createVerifier({ env }) {
  return createAppleTokenVerifier({ appleUrl: env.APPLE_URL, appleClientId: env.APPLE_CLIENT_ID });
}

const apple = await startFakeAppleServer();
const developerKeyPair = await generateKeyPair('ES256', { extractable: true });
const keyDirectory = await mkdtemp(path.join(tmpdir(), 'shipiao-key-'));
const keyPath = path.join(keyDirectory, 'key.p8');
await writeFile(keyPath, await exportPKCS8(developerKeyPair.privateKey));
afterAll(() => Promise.all([apple.stop(), rm(keyDirectory, { recursive: true })]));

const getServer = setUpTestServer({
  verifyAppleToken: createVerifier(apple),
  env: {
    ...apple.env,
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY_FILE: keyPath,
  },
});

async function signInWithApple({ signingKey, authorizationCode, ...claims } = {}) {
  const nonce = randomUUID();
  const token = await apple.createIdentityToken(
    nonce,
    { sub: randomUUID(), ...claims },
    signingKey,
  );
  return signIn(getServer().url, token, { nonce, authorizationCode });
}

const INVALID_TOKEN_ERROR = { status: 401, code: 'invalid_identity_token' };

describe('sign-in', () => {
  it('creates a user with a random mailbox address', async () => {
    const { user } = await signInWithApple();
    expect(user.inboxAddress).toMatch(/^[a-z2-9]{16}@inbox\.shipiao\.localhost$/);
  });

  it('returns one user for concurrent first sign-ins of one Apple account', async () => {
    const sub = randomUUID();
    const [first, second] = await Promise.all([signInWithApple({ sub }), signInWithApple({ sub })]);
    expect(second.user).toEqual(first.user);
  });

  it.each([
    ['another issuer', { iss: 'https://issuer.example' }],
    ['another audience', { aud: 'com.example.other' }],
    ['an expiry in the past', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['another nonce', { nonce: 'other' }],
  ])('rejects a token with %s', async (_description, claims) => {
    await expect(signInWithApple(claims)).rejects.toMatchObject(INVALID_TOKEN_ERROR);
  });

  it('rejects a token that Apple did not sign', async () => {
    const { privateKey: signingKey } = await generateKeyPair('RS256');
    await expect(signInWithApple({ signingKey })).rejects.toMatchObject(INVALID_TOKEN_ERROR);
  });

  it('accepts a token only once', async () => {
    const nonce = randomUUID();
    const token = await apple.createIdentityToken(nonce, { sub: randomUUID() });
    await signIn(getServer().url, token, { nonce });

    await expect(signIn(getServer().url, token, { nonce })).rejects.toMatchObject(
      INVALID_TOKEN_ERROR,
    );
  });

  it("reports an unreachable key set as an outage, not as the user's fault", async () => {
    const stoppedApple = await startFakeAppleServer();
    await stoppedApple.stop();
    const token = await stoppedApple.createIdentityToken('nonce', { sub: 'user' });

    await expect(createVerifier(stoppedApple)(token, 'nonce')).rejects.toMatchObject({
      code: 'service_unavailable',
    });
  });

  it('does not store the session token', async () => {
    const { token, user } = await signInWithApple();
    const sessionsJson = JSON.stringify(await getServer().context.db.select().from(sessions));

    expect(sessionsJson).toContain(user.id);
    expect(sessionsJson).not.toContain(token);
  });

  it("redirects Apple's callback to the app with the known parameters only", async () => {
    const response = await fetch(`${getServer().url}/auth/apple/callback`, {
      method: 'POST',
      body: new URLSearchParams({ id_token: 'a.b.c', code: 'c1', state: 's&1', user: '{}' }),
      redirect: 'manual',
    });

    expect(response.status).toBe(303);
    expect(response.headers.get('location')).toBe(
      'shipiao://auth?id_token=a.b.c&code=c1&state=s%261',
    );
  });
});

describe('sign-out', () => {
  it('ends only the current session', async () => {
    const phone = await signInWithApple();
    const tablet = await signInWithApple({ sub: phone.user.appleSub });

    await phone.request(accountEndpoints.signOut);

    await expect(phone.request(accountEndpoints.get)).rejects.toMatchObject({ status: 401 });
    expect(await tablet.request(accountEndpoints.get)).toEqual(phone.user);
  });
});

describe('account deletion', () => {
  it('ends the sessions of all devices', async () => {
    const phone = await signInWithApple();
    const tablet = await signInWithApple({ sub: phone.user.appleSub });

    await phone.request(accountEndpoints.delete);

    await expect(tablet.request(accountEndpoints.get)).rejects.toMatchObject({ status: 401 });
  });

  it('disables the mailbox', async () => {
    const client = await signInWithApple();
    await client.request(accountEndpoints.delete);

    const delivery = sendMail(getServer().inboxPort, { to: client.user.inboxAddress });
    await expect(delivery).rejects.toMatchObject({ responseCode: 550 });
  });

  it('lets the same Apple account start again as a new user', async () => {
    const client = await signInWithApple();
    await client.request(accountEndpoints.delete);

    const { user } = await signInWithApple({ sub: client.user.appleSub });
    expect(user.id).not.toBe(client.user.id);
  });

  it("revokes Apple's grant with a client secret signed by the developer key", async () => {
    const client = await signInWithApple({ authorizationCode: 'code-1' });
    await getServer().waitForJobs();

    await client.request(accountEndpoints.delete);
    await getServer().waitForJobs();

    expect(apple.revocations).toMatchObject([{ token: 'refresh-token-for-code-1' }]);
    const clientSecret = apple.revocations[0].client_secret;
    const { payload } = await jwtVerify(clientSecret, developerKeyPair.publicKey);
    expect(payload).toMatchObject({ iss: 'TEAM', sub: apple.env.APPLE_CLIENT_ID });
  });
});
