import { expect, it } from 'vitest';

import { expectVisible, setUpBrowserTest } from '../support/browser-hooks';
import { clickControl, expectInvoiceTitles, seedFiledAccount } from '../support/browser-lists';
import { seedInvoices } from '../support/database-seed';

const ALL_TITLES = ['Hotel', 'Cab', 'Railway', 'Stationer', 'Diner'];

const { getServer, openPage } = setUpBrowserTest();

async function openInvoices() {
  const { client } = await seedFiledAccount(getServer());
  const page = await openPage({ client, path: '/invoices' });
  await expectInvoiceTitles(page, ALL_TITLES);
  return { client, page };
}

it('searches by seller and by number while offline', async () => {
  const { page } = await openInvoices();
  await page.context().setOffline(true);
  await expectVisible(page.getByText('Offline. Showing saved invoices.'));

  await page.getByRole('searchbox').pressSequentially('hot');
  await expectInvoiceTitles(page, ['Hotel']);
  await page.getByRole('searchbox').fill('0000 ７７７７0001');
  await expectInvoiceTitles(page, ['Diner']);
});

it('offers Clear filters when nothing matches', async () => {
  const { page } = await openInvoices();
  await page.getByRole('searchbox').fill('airline');
  await clickControl(page, 'Clear filters');
  await expectInvoiceTitles(page, ALL_TITLES);
});

it('combines filter groups and clears one from its chip', async () => {
  const { page } = await openInvoices();
  await clickControl(page, 'Type');
  for (const option of ['Train', 'Taxi', 'Travel']) await clickControl(page, option, 'checkbox');
  await clickControl(page, 'Show 1 invoice');
  await expectInvoiceTitles(page, ['Railway']);

  await clickControl(page, 'Clear Train +1');
  await expectInvoiceTitles(page, ['Hotel', 'Railway']);
});

it('totals only the invoices in a custom date range', async () => {
  const { page } = await openInvoices();
  await clickControl(page, 'Date');
  await clickControl(page, 'Custom', 'checkbox');
  await page.getByLabel('Start date').fill('2025-02-20');
  await page.getByLabel('End date').fill('2025-03-13');
  await clickControl(page, 'Show 3 invoices');

  await expectInvoiceTitles(page, ['Cab', 'Railway', 'Stationer']);
  await expectVisible(page.getByText('2 · ¥340.00'));
});

it('deletes a selected month after a confirmation', async () => {
  const { client, page } = await openInvoices();
  await clickControl(page, 'Select');
  await clickControl(page, 'Select March 2025', 'checkbox');
  await expectVisible(page.getByText('3 selected · ¥940.00'));
  await clickControl(page, 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete 3 invoices?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expectInvoiceTitles(page, ['Stationer', 'Diner']);
  await expect.poll(() => client.listInvoices()).toHaveLength(2);
});

it('sticks the first month header after the list changed while covered', async () => {
  const { page } = await openInvoices();
  await clickControl(page, /^Cab,/);
  for (const name of ['More', /^Delete/, /^Delete/]) await clickControl(page, name);
  await expectInvoiceTitles(page, ['Hotel', 'Railway', 'Stationer', 'Diner']);

  // FlashList renders the stuck header a second time.
  await expect.poll(() => page.getByRole('heading', { name: 'March 2025' }).count()).toBe(2);
});

async function openLongList() {
  const client = await getServer().signIn();
  const olderRows = Array.from({ length: 200 }, () => ({ sellerName: 'Older cafe' }));
  const newestRow = { sellerName: 'Newest cafe', issueDate: '2025-07-01' };
  await seedInvoices(getServer().context, client.user.id, [...olderRows, newestRow]);
  const page = await openPage({ client, path: '/invoices' });
  const firstRow = page.getByRole('button', { name: /^Newest cafe/ });
  await firstRow.hover();
  return { page, firstRow };
}

it('keeps its position when it is covered in the middle of a scroll', async () => {
  const { page } = await openLongList();
  await page.getByRole('button', { name: 'Import' }).evaluate((button) => {
    const options = { capture: true, once: true };
    document.addEventListener('scroll', () => setTimeout(() => button.click()), options);
  });
  await page.mouse.wheel(0, 8000);
  await clickControl(page, 'Close');

  const mountedRow = page.getByRole('button', { name: /^Older cafe/ }).first();
  await expect.poll(async () => Math.abs((await mountedRow.boundingBox()).y)).toBeLessThan(2000);
});

it('shows search results from the top of a list that was scrolled', async () => {
  const { page, firstRow } = await openLongList();
  await page.mouse.wheel(0, 8000);
  await firstRow.waitFor({ state: 'detached' });

  await page.getByRole('searchbox').fill('cafe');
  await expectVisible(firstRow);
});
