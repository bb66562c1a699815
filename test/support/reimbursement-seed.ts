import {
  reimbursementEndpoints,
  type Reimbursement,
  type ReimbursementState,
  type ReimbursementUpdate,
} from '@shipiao/domain';

import { seedInvoices } from './database-seed';

import type { ApiClient } from './api-client';
import type { TestServer } from './test-server';
import type { InvoiceRow } from '@shipiao/server/invoices/tables';

interface SeedOptions {
  members?: Partial<InvoiceRow>[];
  /** Invoices of the same user that are in no reimbursement. */
  others?: Partial<InvoiceRow>[];
  state?: ReimbursementState;
}

interface SeededReimbursement {
  client: ApiClient;
  id: string;
  memberIds: string[];
  otherIds: string[];
  getCurrent: () => Promise<Reimbursement | undefined>;
  update: (body: ReimbursementUpdate) => Promise<Reimbursement>;
  generatePdf: () => Promise<Reimbursement>;
}

export function createReimbursement(
  client: ApiClient,
  invoiceIds: string[],
): Promise<Reimbursement> {
  const body = { title: '上海出差', purpose: '拜访客户', invoiceIds };
  return client.request(reimbursementEndpoints.create, { body });
}

/** Creates a user with one reimbursement, and advances it to `state` through the API. */
export async function seedReimbursement(
  server: TestServer,
  { members = [{}], others = [], state = 'draft' }: SeedOptions = {},
): Promise<SeededReimbursement> {
  const client = await server.signIn();
  const invoices = await seedInvoices(server.context, client.user.id, [...members, ...others]);
  const invoiceIds = invoices.map((invoice) => invoice.id);
  const memberIds = invoiceIds.slice(0, members.length);
  const { id } = await createReimbursement(client, memberIds);

  const seed: SeededReimbursement = {
    client,
    id,
    memberIds,
    otherIds: invoiceIds.slice(members.length),
    async getCurrent() {
      const { reimbursements } = await client.request(reimbursementEndpoints.list);
      return reimbursements.find((reimbursement) => reimbursement.id === id);
    },
    update: (body) => client.request(reimbursementEndpoints.update, { params: { id }, body }),
    generatePdf: () => client.request(reimbursementEndpoints.generate, { params: { id } }),
  };
  if (state !== 'draft') await seed.generatePdf();
  if (state === 'submitted' || state === 'paid') await seed.update({ state: 'submitted' });
  if (state === 'paid') await seed.update({ state: 'paid' });
  return seed;
}
