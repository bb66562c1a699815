import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload } from 'jose';
import { z } from 'zod';

import { SECOND_MS } from '../durations';
import { ApiError } from '../http/api-error';
import { computeSha256 } from '../sha256';

import type { Settings } from '../settings';

export const APPLE_ISSUER = 'https://appleid.apple.com';

interface AppleIdentity {
  appleSub: string;
  /** Identifies the token, so that it is accepted once. */
  tokenId: string;
  expiresAt: Date;
}

/** Rejects with an ApiError unless Apple issued `identityToken` to this app for `nonce`. */
export type AppleTokenVerifier = (identityToken: string, nonce: string) => Promise<AppleIdentity>;

const claimsSchema = z.object({ sub: z.string().min(1), nonce: z.string(), exp: z.number() });

/** jose rethrows network errors, and reports a bad HTTP response as its generic error. */
const KEY_SET_ERROR_CODES: string[] = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

function toSignInError(error: unknown): ApiError {
  return error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code)
    ? new ApiError('invalid_identity_token', `identityToken is invalid: ${error.message}`)
    : new ApiError('service_unavailable', "Apple's key set could not be fetched");
}

function getIdentity(payload: JWTPayload, nonce: string): AppleIdentity {
  const claims = claimsSchema.safeParse(payload).data;
  if (claims?.nonce !== computeSha256(nonce)) {
    throw new ApiError('invalid_identity_token', 'identityToken was not issued for this nonce');
  }
  return {
    appleSub: claims.sub,
    tokenId: claims.nonce,
    expiresAt: new Date(claims.exp * SECOND_MS),
  };
}

export function createAppleTokenVerifier({
  appleClientId,
  appleUrl,
}: Pick<Settings, 'appleClientId' | 'appleUrl'>): AppleTokenVerifier {
  const keySet = createRemoteJWKSet(new URL('/auth/keys', appleUrl));

  return async (identityToken, nonce) => {
    if (appleClientId === undefined) {
      throw new ApiError('invalid_identity_token', 'APPLE_CLIENT_ID is not set on the server');
    }
    const { payload } = await jwtVerify(identityToken, keySet, {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: appleClientId,
    }).catch((error: unknown) => {
      throw toSignInError(error);
    });
    return getIdentity(payload, nonce);
  };
}
