import { buyerProfileEndpoints } from '@shipiao/domain';

import { listBuyerProfiles } from './buyer-profile-repository';
import { createBuyerProfile, deleteBuyerProfile, updateBuyerProfile } from './edit-buyer-profiles';
import { runUserTransaction } from '../database/user-transaction';

import type { ServerContext } from '../context';
import type { App } from '../http/app';

export function registerBuyerProfileRoutes(app: App, { db }: ServerContext): void {
  app.route({
    ...buyerProfileEndpoints.list,
    handler: async ({ user }) => ({
      buyerProfiles: await listBuyerProfiles({ db, userId: user.id }),
    }),
  });

  app.route({
    ...buyerProfileEndpoints.create,
    handler: ({ user, body }) =>
      runUserTransaction(db, user.id, (tx) => createBuyerProfile(tx, body)),
  });

  app.route({
    ...buyerProfileEndpoints.update,
    handler: ({ user, params, body }) =>
      runUserTransaction(db, user.id, (tx) => updateBuyerProfile(tx, params.id, body)),
  });

  app.route({
    ...buyerProfileEndpoints.delete,
    handler: async ({ user, params }, reply) => {
      await runUserTransaction(db, user.id, (tx) => deleteBuyerProfile(tx, params.id));
      return reply.code(204).send();
    },
  });
}
