import { createHash, randomUUID } from 'node:crypto';

import type { AppleTokenVerifier } from '@shipiao/server';

/** Accepts any token, any number of times. Equal tokens identify the same user. */
export const verifyFakeAppleToken: AppleTokenVerifier = async (identityToken) => ({
  appleSub: `fake.${createHash('sha256').update(identityToken).digest('hex')}`,
  tokenId: randomUUID(),
  expiresAt: new Date(),
});
