import { reimbursementEndpoints } from '@shipiao/domain';

import {
  createReimbursement,
  deleteReimbursement,
  updateReimbursement,
} from './edit-reimbursement';
import { exportReimbursementSpreadsheet, generateReimbursementPdf } from './generate-documents';
import { findReimbursements } from './reimbursement-repository';
import { runUserTransaction } from '../database/user-transaction';

import type { ServerContext } from '../context';
import type { App } from '../http/app';

export function registerReimbursementRoutes(app: App, context: ServerContext): void {
  const { db } = context;

  app.route({
    ...reimbursementEndpoints.list,
    handler: async ({ user }) => ({
      reimbursements: await findReimbursements({ db, userId: user.id }),
    }),
  });

  app.route({
    ...reimbursementEndpoints.create,
    handler: ({ user, body }) =>
      runUserTransaction(db, user.id, (tx) => createReimbursement(tx, body)),
  });

  app.route({
    ...reimbursementEndpoints.update,
    handler: ({ user, params, body }) =>
      runUserTransaction(db, user.id, (tx) => updateReimbursement(tx, params.id, body)),
  });

  app.route({
    ...reimbursementEndpoints.delete,
    handler: async ({ user, params }, reply) => {
      await runUserTransaction(db, user.id, (tx) => deleteReimbursement(tx, params.id));
      return reply.code(204).send();
    },
  });

  app.route({
    ...reimbursementEndpoints.generate,
    handler: ({ user, params }) => generateReimbursementPdf(context, user.id, params.id),
  });

  app.route({
    ...reimbursementEndpoints.exportSpreadsheet,
    handler: ({ user, params }) => exportReimbursementSpreadsheet(context, user.id, params.id),
  });
}
