import { folderEndpoints, invoiceEndpoints, type Folder } from '@shipiao/domain';

import { createFolder, deleteFolder, findFolders, restoreFolder, updateFolder } from './folders';
import { moveInvoices, undoMove } from './move-invoices';
import { runUserTransaction } from '../database/user-transaction';

import type { FolderRow } from './tables';
import type { ServerContext } from '../context';
import type { App } from '../http/app';

function toFolder({ id, userId, name, isPinned, createdAt }: FolderRow): Folder {
  return { id, userId, name, isPinned, createdAt: createdAt.toISOString() };
}

export function registerFolderRoutes(app: App, { db }: ServerContext): void {
  app.route({
    ...folderEndpoints.list,
    handler: async ({ user }) => {
      const rows = await findFolders({ db, userId: user.id });
      return { folders: rows.map(toFolder) };
    },
  });

  app.route({
    ...folderEndpoints.create,
    handler: ({ user, body }) =>
      runUserTransaction(db, user.id, (tx) => createFolder(tx, body.name)).then(toFolder),
  });

  app.route({
    ...folderEndpoints.update,
    handler: ({ user, params, body }) =>
      runUserTransaction(db, user.id, (tx) => updateFolder(tx, params.id, body)).then(toFolder),
  });

  app.route({
    ...folderEndpoints.delete,
    handler: async ({ user, params }, reply) => {
      await runUserTransaction(db, user.id, (tx) => deleteFolder(tx, params.id));
      return reply.code(204).send();
    },
  });

  app.route({
    ...folderEndpoints.restore,
    handler: ({ user, params }) =>
      runUserTransaction(db, user.id, (tx) => restoreFolder(tx, params.id)).then(toFolder),
  });

  app.route({
    ...invoiceEndpoints.move,
    handler: async ({ user, body }) => ({
      movedCount: await runUserTransaction(db, user.id, (tx) => moveInvoices(tx, body)),
    }),
  });

  app.route({
    ...invoiceEndpoints.undoMove,
    handler: async ({ user, body }) => ({
      movedCount: await runUserTransaction(db, user.id, (tx) => undoMove(tx, body)),
    }),
  });
}
