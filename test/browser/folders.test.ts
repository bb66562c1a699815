import { folderEndpoints } from '@shipiao/domain';
import { expect, it } from 'vitest';

import { createSampleInvoice } from '../fixtures';
import { renderXml } from '../fixtures/files';
import { expectVisible, setUpBrowserTest } from '../support/browser-hooks';
import {
  clickControl,
  expectInvoiceTitles,
  getFolderLabels,
  seedFiledAccount,
} from '../support/browser-lists';

const UNFILED_LABEL = 'Unfiled, 2 invoices, ¥60.00';
const OFFICE_LABEL = 'Office, 1 invoice, ¥50.00';
const TRAVEL_LABEL = 'Travel, 2 invoices, ¥900.00';
const INITIAL_FILING = {
  Hotel: 'Travel',
  Railway: 'Travel',
  Stationer: 'Office',
  Cab: null,
  Diner: null,
};

const { getServer, openPage } = setUpBrowserTest();

async function openFolders() {
  const account = await seedFiledAccount(getServer());
  const page = await openPage({ client: account.client, path: '/folders' });
  await expectCard(page, TRAVEL_LABEL);
  return { ...account, page };
}

async function expectCard(page, label) {
  await expect.poll(() => getFolderLabels(page)).toContain(label);
}

/** Asserts the server's folder name for each seller: the initial one, except for `changes`. */
async function expectFiling(client, changes = {}) {
  async function getFiling() {
    const { folders } = await client.request(folderEndpoints.list);
    const names = new Map(folders.map(({ id, name }) => [id, name]));
    const invoices = await client.listInvoices();
    return Object.fromEntries(
      invoices.map(({ sellerName, folderId }) => [sellerName, names.get(folderId) ?? null]),
    );
  }
  await expect.poll(getFiling).toEqual({ ...INITIAL_FILING, ...changes });
}

async function startMovingUnfiled(page, rowName) {
  await clickControl(page, 'Sort now');
  await clickControl(page, rowName, 'checkbox');
  await clickControl(page, 'Move');
}

async function submitName(page, name) {
  await page.getByLabel('Folder name').fill(name);
  await clickControl(page, 'Save');
}

it('creates a first folder from a starter name', async () => {
  const page = await openPage({ client: await getServer().signIn(), path: '/folders' });
  await clickControl(page, 'Meals');
  await expectCard(page, 'Meals, 0 invoices, ¥0.00');
});

it('rejects a name that differs only in case and width, then accepts another', async () => {
  const { page } = await openFolders();
  await clickControl(page, 'New folder');
  await submitName(page, 'ＴＲＡＶＥＬ');
  await expectVisible(page.getByText('You already have a folder with this name.'));

  await submitName(page, ' <b>R&D</b> ');
  await expectCard(page, '<b>R&D</b>, 0 invoices, ¥0.00');
});

it('lists a pinned folder before the chosen order', async () => {
  const { page } = await openFolders();
  await clickControl(page, 'Sort folders');
  await clickControl(page, 'Total');
  await expect
    .poll(() => getFolderLabels(page))
    .toEqual([UNFILED_LABEL, TRAVEL_LABEL, OFFICE_LABEL]);

  await page.getByRole('button', { name: OFFICE_LABEL }).hover();
  await page.mouse.down();
  await expectVisible(page.getByRole('dialog', { name: 'Office' }));
  await page.mouse.up();
  await clickControl(page, 'Pin');
  await expect
    .poll(() => getFolderLabels(page))
    .toEqual([UNFILED_LABEL, `${OFFICE_LABEL}, Pinned`, TRAVEL_LABEL]);
});

it('files Unfiled batch by batch, into a suggested and a new folder', async () => {
  const { client, page } = await openFolders();
  await startMovingUnfiled(page, /^Cab,/);
  await page.getByText('Suggested · similar dates').click();
  await expectVisible(page.getByText('1 moved to Travel'));

  await clickControl(page, /^Diner,/, 'checkbox');
  await clickControl(page, 'Move');
  await clickControl(page, 'New folder');
  await submitName(page, '{{count}} $t(title)');
  await expectVisible(page.getByText('1 moved to {{count}} $t(title)'));
  await expectVisible(page.getByRole('heading', { name: 'Everything is filed' }));
  await expectFiling(client, { Cab: 'Travel', Diner: '{{count}} $t(title)' });
});

it('returns each added invoice to its own previous folder on Undo', async () => {
  const { client, page } = await openFolders();
  await clickControl(page, TRAVEL_LABEL);
  await clickControl(page, 'Add invoices');
  await expectInvoiceTitles(page, ['Cab', 'Diner']);
  await clickControl(page, 'Clear Unfiled');
  await clickControl(page, 'Select all');
  await clickControl(page, 'Add 3 invoices');
  await expectFiling(client, { Cab: 'Travel', Diner: 'Travel', Stationer: 'Travel' });

  await clickControl(page, 'Undo');
  await expectInvoiceTitles(page, ['Hotel', 'Railway']);
  await expectFiling(client);
});

it('moves a deleted folder’s invoices to Unfiled and restores them on Undo', async () => {
  const { client, page } = await openFolders();
  for (const name of [TRAVEL_LABEL, 'More', 'Delete']) await clickControl(page, name);
  await expectVisible(page.getByText('Its 2 invoices will move to Unfiled.'));
  await clickControl(page, 'Delete folder');
  await expectCard(page, 'Unfiled, 4 invoices, ¥960.00');
  await expectFiling(client, { Hotel: null, Railway: null });

  await clickControl(page, 'Undo');
  await expectCard(page, TRAVEL_LABEL);
  await expectFiling(client);
});

it('rolls back a move into a folder that another device has just deleted', async () => {
  const { client, office, page } = await openFolders();
  await page.route('**/invoices/move', async (route) => {
    await client.request(folderEndpoints.delete, { params: { id: office.id } });
    await route.continue();
  });
  await startMovingUnfiled(page, /^Cab,/);
  await clickControl(page, 'Office');

  await expectVisible(page.getByText(/^Nothing was moved/));
  await expectInvoiceTitles(page, ['Cab', 'Stationer', 'Diner']);
});

it('opens a folder and filters it by type while offline', async () => {
  const { page } = await openFolders();
  await page.context().setOffline(true);
  await clickControl(page, TRAVEL_LABEL);
  await expectVisible(page.getByText('2 invoices · 12 Mar – 14 Mar 2025'));

  await clickControl(page, 'Train ticket, 1 invoice, ¥300.00', 'checkbox');
  await expectInvoiceTitles(page, ['Railway']);
});

it('keeps the focus in a folder’s search field while the overview makes way', async () => {
  const { page } = await openFolders();
  await clickControl(page, TRAVEL_LABEL);
  await page.getByRole('searchbox').click();
  await page.keyboard.type('lway', { delay: 50 });
  await expectInvoiceTitles(page, ['Railway']);
});

it('files an import that was queued offline into the folder it started from', async () => {
  const { client, page } = await openFolders();
  const sample = createSampleInvoice('digital_ordinary', { sellerName: '示例航空有限公司' });
  await page.context().setOffline(true);
  const fileChooser = page.waitForEvent('filechooser');
  for (const name of [TRAVEL_LABEL, 'More', 'Import to this folder', /^Choose files/]) {
    await clickControl(page, name);
  }
  const buffer = Buffer.from(await renderXml(sample));
  await (await fileChooser).setFiles({ name: 'invoice.xml', mimeType: 'text/xml', buffer });
  await expectVisible(page.getByText('Waiting for network'));

  await page.context().setOffline(false);
  await expectFiling(client, { 示例航空有限公司: 'Travel' });
});

it('shows a move and a rename on a second device when it reconnects', async () => {
  const { client, page } = await openFolders();
  const secondPage = await openPage({ client, path: '/folders' });
  await expectCard(secondPage, TRAVEL_LABEL);
  await secondPage.context().setOffline(true);

  await startMovingUnfiled(page, /^Cab,/);
  for (const name of ['Travel', 'Done', /^Travel, 3/, 'More', 'Rename'])
    await clickControl(page, name);
  await submitName(page, 'Suzhou');
  await expectVisible(page.getByRole('heading', { name: 'Suzhou' }));

  await secondPage.context().setOffline(false);
  await expectCard(secondPage, 'Suzhou, 3 invoices, ¥940.00');
});
