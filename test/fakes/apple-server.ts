import { createHash } from 'node:crypto';

import fastify from 'fastify';
import { exportJWK, generateKeyPair, SignJWT, type CryptoKey, type JWTPayload } from 'jose';

const CLIENT_ID = 'app.shipiao.test';
const KEY_ID = 'test-key';
const TOKEN_LIFETIME_SECONDS = 600;

export interface FakeAppleServer {
  /** Points a server at this fake. */
  env: { APPLE_URL: string; APPLE_CLIENT_ID: string };
  /** The forms that were posted to /auth/revoke. */
  revocations: Record<string, string>[];
  createIdentityToken(nonce: string, claims: JWTPayload, signingKey?: CryptoKey): Promise<string>;
  stop(): Promise<void>;
}

/** Serves Apple's key set, token and revocation endpoints on loopback. */
export async function startFakeAppleServer(): Promise<FakeAppleServer> {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const keys = [{ ...(await exportJWK(publicKey)), kid: KEY_ID, alg: 'RS256' }];
  const revocations: Record<string, string>[] = [];

  const app = fastify({ forceCloseConnections: true });
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, body, done) =>
    done(null, new URLSearchParams(body)),
  );
  app.get('/auth/keys', async () => ({ keys }));
  app.post<{ Body: URLSearchParams }>('/auth/token', async ({ body }) => ({
    refresh_token: `refresh-token-for-${body.get('code')}`,
  }));
  app.post<{ Body: URLSearchParams }>('/auth/revoke', async ({ body }) => {
    revocations.push(Object.fromEntries(body));
    return '';
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    env: { APPLE_URL: url, APPLE_CLIENT_ID: CLIENT_ID },
    revocations,
    createIdentityToken: (nonce, claims, signingKey = privateKey) =>
      new SignJWT({
        iss: 'https://appleid.apple.com',
        aud: CLIENT_ID,
        exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS,
        nonce: createHash('sha256').update(nonce).digest('hex'),
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
        .sign(signingKey),
    stop: () => app.close(),
  };
}
