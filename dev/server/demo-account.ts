import {
  buyerProfileEndpoints,
  folderEndpoints,
  invoiceEndpoints,
  reimbursementEndpoints,
  validateInvoiceFields,
  type Invoice,
} from '@shipiao/domain';
import { signIn, type ApiClient } from '@shipiao/test/support/api-client';

import { TEST_IDENTITY_TOKENS } from '../test-accounts';
import { DEMO_FOLDER_NAMES, DEMO_INVOICES, renderDemoInvoice } from './demo-invoices';

async function createDemoFolders(client: ApiClient): Promise<Map<string | undefined, string>> {
  const folderIds = new Map<string | undefined, string>();
  for (const name of Object.values(DEMO_FOLDER_NAMES)) {
    const folder = await client.request(folderEndpoints.create, { body: { name } });
    folderIds.set(name, folder.id);
  }
  return folderIds;
}

async function saveValidDrafts(client: ApiClient, drafts: Invoice[]): Promise<void> {
  for (const draft of drafts) {
    if (Object.keys(validateInvoiceFields(draft)).length > 0) continue;
    await client.request(invoiceEndpoints.update, {
      params: { id: draft.id },
      body: { status: 'saved' },
    });
  }
}

async function createDemoBuyerProfile(client: ApiClient, invoices: Invoice[]): Promise<void> {
  const { buyerName, buyerTaxId } = invoices.find(({ type }) => type === 'digital_special') ?? {};
  if (!buyerName || !buyerTaxId) throw new Error('The digital_special demo invoice has no buyer');
  await client.request(buyerProfileEndpoints.create, {
    body: { title: buyerName, taxId: buyerTaxId },
  });
}

/** Fills the demo account through the HTTP API, unless it already has data. */
export async function seedDemoAccount(serverUrl: string): Promise<void> {
  const client = await signIn(serverUrl, TEST_IDENTITY_TOKENS.demo);
  const { folders } = await client.request(folderEndpoints.list);
  if (folders.length > 0 || (await client.listInvoices()).length > 0) return;

  const folderIds = await createDemoFolders(client);
  for (const [index, invoice] of DEMO_INVOICES.entries()) {
    const drafts = await client.importFile(await renderDemoInvoice(invoice, index), {
      source: invoice.format === 'jpg' ? 'camera' : 'file',
      folderId: folderIds.get(invoice.folderName),
    });
    if (!invoice.isDraft) await saveValidDrafts(client, drafts);
  }

  const savedInvoices = (await client.listInvoices()).filter(({ status }) => status === 'saved');
  await createDemoBuyerProfile(client, savedInvoices);

  const officeFolderId = folderIds.get(DEMO_FOLDER_NAMES.office);
  const officeInvoices = savedInvoices.filter(({ folderId }) => folderId === officeFolderId);
  await client.request(reimbursementEndpoints.create, {
    body: {
      title: '办公采购报销',
      purpose: '采购办公用品及服务',
      department: '行政部',
      invoiceIds: officeInvoices.map(({ id }) => id),
    },
  });
}
