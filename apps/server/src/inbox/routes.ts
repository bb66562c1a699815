import { inboxEndpoints } from '@shipiao/domain';

import { listRecentMessages } from './message-log';

import type { ServerContext } from '../context';
import type { App } from '../http/app';

export function registerInboxRoutes(app: App, { db }: ServerContext): void {
  app.route({
    ...inboxEndpoints.listMessages,
    handler: async ({ user }) => ({ messages: await listRecentMessages({ db, userId: user.id }) }),
  });
}
