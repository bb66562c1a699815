import { exportEndpoints } from '@shipiao/domain';

import { createExport } from './create-export';
import { sendExportEmail } from './send-export-email';

import type { ServerContext } from '../context';
import type { App } from '../http/app';

export function registerExportRoutes(app: App, context: ServerContext): void {
  app.route({
    ...exportEndpoints.create,
    handler: ({ user, body }) => createExport(context, user.id, body),
  });

  app.route({
    ...exportEndpoints.getCapabilities,
    handler: () => ({ canSendEmail: Boolean(context.settings.smtpUrl) }),
  });

  app.route({
    ...exportEndpoints.sendEmail,
    handler: async ({ user, body }, reply) => {
      await sendExportEmail(context, user.id, body);
      return reply.code(204).send();
    },
  });
}
