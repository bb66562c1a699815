import { z } from 'zod';

import { userSchema } from './user';
import { noContentResponse, type Endpoint } from '../api/endpoint';

export const accountEndpoints = {
  signIn: {
    method: 'POST',
    url: '/auth/apple',
    schema: {
      summary: 'Exchange an Apple identity token for a session token',
      body: z.object({
        identityToken: z.string().min(1).max(8192),
        /** The identity token's `nonce` claim is the SHA-256 of this value, in hex. */
        nonce: z.string().min(1).max(256),
        authorizationCode: z.string().min(1).max(1024).optional(),
      }),
      response: { 200: z.object({ token: z.string(), user: userSchema }) },
    },
  },
  signOut: {
    method: 'DELETE',
    url: '/auth/session',
    schema: { summary: 'End the current session', response: noContentResponse },
  },
  get: {
    method: 'GET',
    url: '/account',
    schema: { summary: 'Get the signed-in user', response: { 200: userSchema } },
  },
  delete: {
    method: 'DELETE',
    url: '/account',
    schema: { summary: 'Delete the account and all its data', response: noContentResponse },
  },
} as const satisfies Record<string, Endpoint>;
