import { folderEndpoints, type Folder } from '@shipiao/domain';
import { expect } from 'vitest';

import { seedInvoices } from './database-seed';

import type { ApiClient } from './api-client';
import type { TestServer } from './test-server';
import type { Page } from 'playwright-core';

const INVOICE_ROW_LABEL = /^[^,]+, -?¥/;
const FOLDER_CARD_LABEL = /^[^,]+, (?:\d+ invoices?|Everything is filed)/;

interface FiledAccount {
  client: ApiClient;
  travel: Folder;
  office: Folder;
}

/** Creates a user with Hotel and Railway in Travel, Stationer in Office, and Cab and Diner unfiled. */
export async function seedFiledAccount(server: TestServer): Promise<FiledAccount> {
  const client = await server.signIn();
  const travel = await client.request(folderEndpoints.create, { body: { name: 'Travel' } });
  const office = await client.request(folderEndpoints.create, { body: { name: 'Office' } });
  await seedInvoices(server.context, client.user.id, [
    { sellerName: 'Hotel', issueDate: '2025-03-14', totalAmount: 60_000, folderId: travel.id },
    { sellerName: 'Cab', issueDate: '2025-03-13', totalAmount: 4000, type: 'taxi' },
    {
      sellerName: 'Railway',
      issueDate: '2025-03-12',
      totalAmount: 30_000,
      type: 'train',
      folderId: travel.id,
    },
    { sellerName: 'Stationer', issueDate: '2025-02-20', totalAmount: 5000, folderId: office.id },
    {
      sellerName: 'Diner',
      issueDate: '2025-01-05',
      totalAmount: 2000,
      invoiceNumber: '25119000000077770001',
    },
  ]);
  return { client, travel, office };
}

/** Clicks the last match, which is the one on top when a sheet or dialog is open. */
export async function clickControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).last().click();
}

/** Returns the labels from top to bottom. FlashList recycles rows, so DOM order is arbitrary. */
function getLabels(page: Page, name: RegExp): Promise<string[]> {
  const controls = page.getByRole('button', { name }).or(page.getByRole('checkbox', { name }));
  return controls.evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((element) => element.ariaLabel ?? ''),
  );
}

export async function expectInvoiceTitles(page: Page, expectedTitles: string[]): Promise<void> {
  const getTitles = async (): Promise<unknown[]> =>
    (await getLabels(page, INVOICE_ROW_LABEL)).map((label) => label.split(',')[0]);
  await expect.poll(getTitles).toEqual(expectedTitles);
}

/** Returns the accessible names of the Unfiled card and the folder cards, from top to bottom. */
export function getFolderLabels(page: Page): Promise<string[]> {
  return getLabels(page, FOLDER_CARD_LABEL);
}
