import { readFile } from 'node:fs/promises';

import { and, eq, isNull } from 'drizzle-orm';
import got from 'got';
import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { APPLE_ISSUER } from './apple-token';
import { users } from './tables';
import { SECOND_MS } from '../durations';
import { enqueueJob, type Job } from '../jobs/job';

import type { Settings } from '../settings';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

/** Posts an authenticated form to Apple. Returns the response body, or null without a key. */
async function postToApple(
  { appleClientId, appleKeyId, applePrivateKeyFile, appleTeamId, appleUrl }: Settings,
  path: string,
  form: Record<string, string>,
): Promise<string | null> {
  if (applePrivateKeyFile === undefined) return null;

  const privateKey = await importPKCS8(await readFile(applePrivateKeyFile, 'utf8'), 'ES256');
  const clientSecret = await new SignJWT({ iss: appleTeamId, sub: appleClientId })
    .setProtectedHeader({ alg: 'ES256', kid: appleKeyId })
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(privateKey);
  return got
    .post(new URL(path, appleUrl), {
      form: { ...form, client_id: appleClientId, client_secret: clientSecret },
      timeout: { request: REQUEST_TIMEOUT_MS },
    })
    .text();
}

export const revokeAppleGrantJob: Job<{ refreshToken: string }> = {
  name: 'revoke_apple_grant',
  async run({ settings }, { refreshToken }) {
    const form = { token: refreshToken, token_type_hint: 'refresh_token' };
    await postToApple(settings, '/auth/revoke', form);
  },
};

/** Exchanges a sign-in's authorization code for the refresh token that revocation requires. */
export const exchangeAppleCodeJob: Job<{ userId: string; code: string; redirectUri: string }> = {
  name: 'exchange_apple_code',
  // Later attempts would fall after the code's expiry at five minutes.
  maxAttempts: 6,
  async run({ db, settings }, { userId, code, redirectUri }) {
    const form = { grant_type: 'authorization_code', code, redirect_uri: redirectUri };
    const responseBody = await postToApple(settings, '/auth/token', form);
    if (responseBody === null) return;

    const refreshToken = tokenResponseSchema.parse(JSON.parse(responseBody)).refresh_token;
    const [activeUser] = await db
      .update(users)
      .set({ appleRefreshToken: refreshToken })
      .where(and(eq(users.id, userId), isNull(users.deletedAt)))
      .returning({ id: users.id });
    if (!activeUser) await enqueueJob(db, revokeAppleGrantJob, { refreshToken });
  },
};
