import { registerHealthRoute } from './health-route';
import { registerAccountRoutes } from '../accounts/routes';
import { registerAuthentication } from '../accounts/sessions';
import { registerBuyerProfileRoutes } from '../buyer-profiles/routes';
import { registerExportRoutes } from '../exports/routes';
import { registerFileRoutes } from '../files/routes';
import { registerFolderRoutes } from '../folders/routes';
import { registerInboxRoutes } from '../inbox/routes';
import { registerInvoiceRoutes } from '../invoices/routes';
import { registerPrintRoutes } from '../printing/routes';
import { registerReimbursementRoutes } from '../reimbursements/routes';
import { registerVerificationRoutes } from '../verification/routes';

import type { App } from './app';
import type { ServerContext } from '../context';

export function registerRoutes(app: App, context: ServerContext): void {
  registerAuthentication(app, context);
  registerHealthRoute(app, context);
  registerAccountRoutes(app, context);
  registerFileRoutes(app, context);
  registerInvoiceRoutes(app, context);
  registerFolderRoutes(app, context);
  registerVerificationRoutes(app, context);
  registerBuyerProfileRoutes(app, context);
  registerReimbursementRoutes(app, context);
  registerExportRoutes(app, context);
  registerPrintRoutes(app, context);
  registerInboxRoutes(app, context);
}
