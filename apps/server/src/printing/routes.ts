import { fileKeySchema, printEndpoints } from '@shipiao/domain';
import { z } from 'zod';

import { createPrintJob } from './create-print-job';
import { describePdf, getPdfPageImage } from './pdf-pages';
import { sendPageImage } from '../files/send-page-image';

import type { ServerContext } from '../context';
import type { App } from '../http/app';

export function registerPrintRoutes(app: App, context: ServerContext): void {
  app.route({
    ...printEndpoints.create,
    handler: ({ user, body }) => createPrintJob(context, user.id, body.invoiceIds),
  });

  app.route({
    ...printEndpoints.countPages,
    handler: ({ user, params }) => describePdf(context, user.id, params.key),
  });

  app.route({
    method: 'GET',
    url: '/files/:key/pages/:pageIndex',
    schema: {
      summary: 'Get one page of a PDF as a JPEG',
      params: z.object({ key: fileKeySchema, pageIndex: z.coerce.number().int().min(0) }),
    },
    handler: async ({ user, params }, reply) =>
      sendPageImage(reply, await getPdfPageImage(context, user.id, params)),
  });
}
