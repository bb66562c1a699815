import { randomInt } from 'node:crypto';

import { isNull } from 'drizzle-orm';

import { exchangeAppleCodeJob } from './apple-grant';
import { createSession } from './sessions';
import { usedIdentityTokens, users, type UserRow } from './tables';
import { getSingleRow } from '../database/rows';
import { ApiError } from '../http/api-error';
import { enqueueJob } from '../jobs/job';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';

// Users dictate and type the address, so look-alike characters are excluded.
const ADDRESS_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
// 79 bits: anyone who knows the address can add invoices to the account.
const ADDRESS_LENGTH = 16;

interface SignInRequest {
  identityToken: string;
  nonce: string;
  authorizationCode?: string;
  /** The callback URL that Apple redirected to. */
  redirectUri: string;
}

function generateInboxAddress(inboxDomain: string): string {
  const characters = Array.from({ length: ADDRESS_LENGTH }, () =>
    ADDRESS_ALPHABET.charAt(randomInt(ADDRESS_ALPHABET.length)),
  );
  return `${characters.join('')}@${inboxDomain}`;
}

function findOrCreateUser(db: Database, appleSub: string, inboxDomain: string): Promise<UserRow> {
  // DO NOTHING would return no row for an existing user.
  return db
    .insert(users)
    .values({ appleSub, inboxAddress: generateInboxAddress(inboxDomain) })
    .onConflictDoUpdate({
      target: users.appleSub,
      targetWhere: isNull(users.deletedAt),
      set: { appleSub },
    })
    .returning()
    .then(getSingleRow);
}

export async function signIn(
  context: ServerContext,
  { identityToken, nonce, authorizationCode, redirectUri }: SignInRequest,
): Promise<{ token: string; user: UserRow }> {
  const { appleSub, ...usedToken } = await context.verifyAppleToken(identityToken, nonce);

  return context.db.transaction(async (db) => {
    const { rowCount } = await db
      .insert(usedIdentityTokens)
      .values(usedToken)
      .onConflictDoNothing();
    if (rowCount === 0) {
      throw new ApiError('invalid_identity_token', 'identityToken has already been used');
    }

    const user = await findOrCreateUser(db, appleSub, context.settings.inboxDomain);
    if (authorizationCode !== undefined) {
      const payload = { userId: user.id, code: authorizationCode, redirectUri };
      await enqueueJob(db, exchangeAppleCodeJob, payload);
    }
    return { token: await createSession(db, user.id), user };
  });
}
