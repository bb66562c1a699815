import {
  verificationEndpoints,
  type Invoice,
  type InvoiceUpdate,
  type VerificationResult,
} from '@shipiao/domain';

import { seedInvoices } from './database-seed';

import type { ApiClient } from './api-client';
import type { TestServer } from './test-server';
import type { InvoiceRow } from '@shipiao/server/invoices/tables';

interface VerificationScenario {
  client: ApiClient;
  invoice: Invoice;
  getInvoice(): Promise<Invoice>;
  updateInvoice(changes: InvoiceUpdate): Promise<Invoice>;
  verifyInvoice(): Promise<VerificationResult>;
}

/** Creates a user with one invoice, and binds the calls on that invoice. */
export async function createVerificationScenario(
  server: TestServer,
  overrides: Partial<InvoiceRow> = {},
): Promise<VerificationScenario> {
  const client = await server.signIn();
  const [invoice] = await seedInvoices(server.context, client.user.id, [overrides]);
  if (invoice === undefined) throw new Error('seedInvoices returned no invoice');

  return {
    client,
    invoice,
    getInvoice: () => client.getInvoice(invoice.id),
    updateInvoice: (changes) => client.updateInvoice(invoice.id, changes),
    verifyInvoice: () =>
      client.request(verificationEndpoints.verify, { params: { id: invoice.id } }),
  };
}
