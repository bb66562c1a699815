import { readFile } from 'node:fs/promises';

import { folderEndpoints } from '@shipiao/domain';
import { expect, test } from 'vitest';

import { createSampleInvoice, renderPdf } from '../../fixtures';
import { expectVisible, setUpBrowserTest } from '../../support/browser-hooks';
import { seedInvoices } from '../../support/database-seed';
import { readPdfPageTexts, readWorksheetRecords } from '../../support/document-readers';
import { seedSampleFiles } from '../../support/file-seed';
import { createReimbursement, seedReimbursement } from '../../support/reimbursement-seed';

import type { Page } from 'playwright-core';

const { getServer, openPage } = setUpBrowserTest();

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function downloadWithButton(page: Page, name: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, name)]);
  return readFile(await download.path());
}

async function startNewReimbursement(page: Page) {
  await pressButton(page, 'New claim');
  await page.getByRole('textbox', { name: 'Title' }).fill('上海出差');
  await page.getByRole('textbox', { name: 'Purpose' }).fill('拜访客户');
  await pressButton(page, 'Choose invoices');
}

async function selectAllInvoices(page: Page) {
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
}

test('acceptance 9: a train fare of ¥109.00 gives ¥9.00 in the passenger table', async () => {
  const client = await getServer().signIn();
  const ticket = createSampleInvoice('train_electronic', { fareAmount: 10_900 });
  const [draft] = await client.importFile(await renderPdf(ticket));
  await client.updateInvoice(draft.id, { status: 'saved' });

  const page = await openPage({ client, path: '/invoices' });
  await selectAllInvoices(page);
  await pressButton(page, 'Export');
  await page.getByRole('radio', { name: 'Passenger deduction table' }).click();
  await expectVisible(page.getByText('1 included', { exact: true }));

  const [record] = await readWorksheetRecords(await downloadWithButton(page, 'Export'));
  expect(record).toMatchObject({ 票价: 109, 可抵扣税额: 9 });
});

test('acceptance 10: a reimbursement sums and lists its three invoices, and keeps them', async () => {
  const client = await getServer().signIn();
  const overridesList = [10_900, 4550, 123_456].map((totalAmount) => ({ totalAmount }));
  const invoices = await seedInvoices(getServer().context, client.user.id, overridesList);

  const page = await openPage({ client, path: '/reimbursements' });
  await startNewReimbursement(page);
  await pressButton(page, 'Select all');
  await pressButton(page, 'Create claim');
  await pressButton(page, 'Generate PDF');

  const [form, detailSheet] = await readPdfPageTexts(await downloadWithButton(page, 'Share'));
  expect(form).toContain('合计3¥1,389.06');
  for (const { invoiceNumber } of invoices) expect(detailSheet).toContain(invoiceNumber);

  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await startNewReimbursement(page);
  const claimedRows = page.getByRole('checkbox', { name: /Already in a claim/, disabled: true });
  await expect.poll(() => claimedRows.count()).toBe(3);
  await expect(createReimbursement(client, [invoices[0].id])).rejects.toMatchObject({
    status: 409,
  });
});

test('acceptance 11: four taxi receipts print on two pages', async () => {
  const client = await getServer().signIn();
  const files = [1, 2, 3, 4].map((seed) => ({
    sample: createSampleInvoice('taxi', { seed }),
    format: 'image' as const,
  }));
  await seedSampleFiles(getServer().context, client.user.id, files);

  const page = await openPage({ client, path: '/invoices' });
  await selectAllInvoices(page);
  await pressButton(page, 'Print');

  await expectVisible(page.getByRole('button', { name: 'Page 2 of 2' }));
  expect(await readPdfPageTexts(await downloadWithButton(page, 'Share'))).toHaveLength(2);
});

test('a selection joins an existing reimbursement without the invoices that cannot', async () => {
  const { client } = await seedReimbursement(getServer(), { others: [{ totalAmount: 2500 }] });

  const page = await openPage({ client, path: '/invoices' });
  await selectAllInvoices(page);
  await pressButton(page, 'Claim');
  await expectVisible(page.getByText('1 invoice is left out.'));
  await page.getByRole('button', { name: /^上海出差/ }).click();
  await expectVisible(page.getByRole('button', { name: 'Generate PDF' }));

  await pressButton(page, 'Back');
  await expectVisible(page.getByRole('button', { name: /^上海出差, ¥125.00, 2 invoices/ }));
});

test('a folder’s menu claims its invoices under the folder’s name', async () => {
  const client = await getServer().signIn();
  const folder = await client.request(folderEndpoints.create, { body: { name: '差旅' } });
  await seedInvoices(getServer().context, client.user.id, [{ folderId: folder.id }, {}]);

  const page = await openPage({ client, path: `/folders/${folder.id}` });
  await pressButton(page, 'More');
  await pressButton(page, 'Claim');
  await page.getByRole('textbox', { name: 'Purpose' }).fill('拜访客户');
  await pressButton(page, 'Create claim');
  await expectVisible(page.getByRole('button', { name: 'Generate PDF' }));

  await pressButton(page, 'Back');
  await expectVisible(page.getByRole('button', { name: /^差旅, ¥100.00, 1 invoice/ }));
});
