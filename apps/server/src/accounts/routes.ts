import { accountEndpoints, type User } from '@shipiao/domain';

import { APPLE_CALLBACK_PATH, registerAppleCallbackRoute } from './apple-callback-route';
import { deleteAccount } from './delete-account';
import { deleteSession } from './sessions';
import { signIn } from './sign-in';
import { runUserTransaction } from '../database/user-transaction';
import { MINUTE_MS } from '../durations';

import type { UserRow } from './tables';
import type { ServerContext } from '../context';
import type { App } from '../http/app';

function toUser({ id, appleSub, inboxAddress, inboxEnabled, createdAt }: UserRow): User {
  return { id, appleSub, inboxAddress, inboxEnabled, createdAt: createdAt.toISOString() };
}

export function registerAccountRoutes(app: App, context: ServerContext): void {
  registerAppleCallbackRoute(app);

  app.route({
    ...accountEndpoints.signIn,
    config: {
      isPublic: true,
      rateLimit: { max: context.settings.signInsPerMinute, timeWindow: MINUTE_MS },
    },
    handler: async (request) => {
      const redirectUri = `https://${request.host}${APPLE_CALLBACK_PATH}`;
      const { token, user } = await signIn(context, { ...request.body, redirectUri });
      return { token, user: toUser(user) };
    },
  });

  app.route({
    ...accountEndpoints.signOut,
    handler: async (request, reply) => {
      await deleteSession(context.db, request);
      return reply.code(204).send();
    },
  });

  app.route({ ...accountEndpoints.get, handler: async (request) => toUser(request.user) });

  app.route({
    ...accountEndpoints.delete,
    handler: async (request, reply) => {
      await runUserTransaction(context.db, request.user.id, deleteAccount);
      return reply.code(204).send();
    },
  });
}
