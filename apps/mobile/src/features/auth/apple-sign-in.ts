import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import { AUTH_RETURN_URL } from './auth-return-url';

import type { AppleCredential } from '@/services/app-services';

const APPLE_DISCOVERY = { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' };
const APPLE_CANCEL_ERROR = 'user_cancelled_authorize';

interface AppleSignInSettings {
  serverUrl: string;
  appleServicesId: string;
}

/**
 * Runs Apple's web flow. Apple accepts only an https redirect URI, so it posts to the server,
 * which redirects to AUTH_RETURN_URL. Resolves with null if the user cancels.
 */
export async function requestAppleCredential({
  serverUrl,
  appleServicesId,
}: AppleSignInSettings): Promise<AppleCredential | null> {
  // Only the hash leaves the device before sign-in, so an intercepted identity token is useless.
  const nonce = randomUUID();
  const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  const request = new AuthRequest({
    clientId: appleServicesId,
    redirectUri: `${serverUrl}/auth/apple/callback`,
    responseType: 'code id_token',
    usePKCE: false,
    extraParams: { nonce: nonceHash, response_mode: 'form_post' },
  });

  // `request.promptAsync` would wait for the https redirect URI instead of the app's scheme.
  const authUrl = await request.makeAuthUrlAsync(APPLE_DISCOVERY);
  const browserResult = await openAuthSessionAsync(authUrl, AUTH_RETURN_URL);
  if (browserResult.type !== 'success') return null;

  const result = request.parseReturnUrl(browserResult.url);
  if (result.type === 'success' && result.params.id_token) {
    return { identityToken: result.params.id_token, nonce, authorizationCode: result.params.code };
  }
  const errorCode = result.type === 'error' ? result.error?.code : 'missing_id_token';
  if (errorCode === APPLE_CANCEL_ERROR) return null;
  throw new Error(`Apple sign-in failed with code=${errorCode}`);
}
