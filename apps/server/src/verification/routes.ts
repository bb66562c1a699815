import { verificationEndpoints } from '@shipiao/domain';

import { getVerificationResult, verifyInvoice } from './verify-invoice';
import { getInvoiceRow } from '../invoices/invoice-repository';

import type { ServerContext } from '../context';
import type { App } from '../http/app';

export function registerVerificationRoutes(app: App, context: ServerContext): void {
  app.route({
    ...verificationEndpoints.verify,
    handler: ({ user, params }) => verifyInvoice(context, user.id, params.id),
  });

  app.route({
    ...verificationEndpoints.getResult,
    handler: async ({ user, params }) => {
      const invoice = await getInvoiceRow({ db: context.db, userId: user.id }, params.id);
      return getVerificationResult(context, invoice);
    },
  });
}
