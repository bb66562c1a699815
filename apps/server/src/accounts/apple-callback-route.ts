import { z } from 'zod';

import type { App } from '../http/app';

export const APPLE_CALLBACK_PATH = '/auth/apple/callback';

const APP_RETURN_URL = 'shipiao://auth';
const FORM_MEDIA_TYPE = 'application/x-www-form-urlencoded';
const MAX_FORM_BYTES = 16 * 1024;

const callbackFormSchema = z
  .object({ id_token: z.string(), code: z.string(), state: z.string(), error: z.string() })
  .partial();

/**
 * Apple only redirects to https, so this route forwards its result to the app. Another app that
 * claims the URL scheme cannot use the token, because it does not know the nonce.
 */
export function registerAppleCallbackRoute(app: App): void {
  // The plugin scope keeps form bodies from being accepted by other routes.
  app.register(async (scope: App) => {
    scope.addContentTypeParser<string>(
      FORM_MEDIA_TYPE,
      { parseAs: 'string' },
      (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
    );
    scope.route({
      method: 'POST',
      url: APPLE_CALLBACK_PATH,
      config: { isPublic: true },
      bodyLimit: MAX_FORM_BYTES,
      schema: {
        summary: "Redirect Apple's sign-in result to the app",
        consumes: [FORM_MEDIA_TYPE],
        body: callbackFormSchema,
        response: { 303: z.undefined() },
      },
      handler: (request, reply) =>
        reply
          .header('cache-control', 'no-store')
          .redirect(`${APP_RETURN_URL}?${new URLSearchParams(request.body)}`, 303),
    });
  });
}
