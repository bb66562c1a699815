import { idParamsSchema, invoiceEndpoints } from '@shipiao/domain';
import { z } from 'zod';

import { deleteInvoices } from './delete-invoices';
import { editInvoice } from './edit-invoice';
import { getInvoiceRow } from './invoice-repository';
import { listInvoiceChanges } from './list-changes';
import { getPreviewPage } from './preview-page';
import { toInvoice } from './to-invoice';
import { runUserTransaction } from '../database/user-transaction';
import { sendPageImage } from '../files/send-page-image';
import { ingestFile } from '../ingestion/ingest-file';

import type { ServerContext } from '../context';
import type { App } from '../http/app';

export function registerInvoiceRoutes(app: App, context: ServerContext): void {
  const { db } = context;

  app.route({
    ...invoiceEndpoints.recognize,
    handler: async ({ user, body }) => {
      const { rows, skippedFileCount } = await ingestFile(context, user.id, body);
      return { invoices: rows.map(toInvoice), skippedFileCount };
    },
  });

  app.route({
    ...invoiceEndpoints.listChanges,
    // Validating the response would double the time of a full sync.
    serializerCompiler: () => (page) => JSON.stringify(page),
    handler: async ({ user, query }) => {
      const scope = { db, userId: user.id };
      const { rows, ...page } = await listInvoiceChanges(scope, user.revision, query);
      return { ...page, invoices: rows.map(toInvoice) };
    },
  });

  app.route({
    ...invoiceEndpoints.get,
    handler: ({ user, params }) =>
      getInvoiceRow({ db, userId: user.id }, params.id).then(toInvoice),
  });

  app.route({
    ...invoiceEndpoints.update,
    handler: async ({ user, params, body }) =>
      toInvoice(
        await runUserTransaction(db, user.id, (tx) => editInvoice(context, tx, params.id, body)),
      ),
  });

  app.route({
    ...invoiceEndpoints.delete,
    handler: async ({ user, params }, reply) => {
      await runUserTransaction(db, user.id, (tx) => deleteInvoices(tx, [params.id]));
      return reply.code(204).send();
    },
  });

  app.route({
    ...invoiceEndpoints.deleteMany,
    handler: async ({ user, body }, reply) => {
      await runUserTransaction(db, user.id, (tx) => deleteInvoices(tx, body.invoiceIds));
      return reply.code(204).send();
    },
  });

  app.route({
    method: 'GET',
    url: '/invoices/:id/pages/:pageIndex',
    schema: {
      summary: 'Get one preview page of an invoice as a JPEG',
      params: idParamsSchema.extend({ pageIndex: z.coerce.number().int().min(0) }),
    },
    handler: async ({ user, params }, reply) =>
      sendPageImage(reply, await getPreviewPage(context, user.id, params)),
  });
}
