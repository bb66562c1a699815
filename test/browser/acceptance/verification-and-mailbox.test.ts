import { buyerProfileEndpoints, verificationEndpoints } from '@shipiao/domain';
import { expect, it } from 'vitest';

import { createFakeVerificationSource } from '../../fakes/verification-source';
import { createSampleInvoice } from '../../fixtures';
import { renderOfd, renderXml } from '../../fixtures/files';
import { expectVisible, setUpBrowserTest } from '../../support/browser-hooks';
import { seedSampleFiles } from '../../support/file-seed';
import { sendMail } from '../../support/mail-client';

const sample = createSampleInvoice('digital_special');
const { getServer, openPage } = setUpBrowserTest({
  // The latency keeps the Checking state on screen long enough to assert it.
  verificationSource: createFakeVerificationSource({ latencyMs: 3000 }),
});

async function createUserWithSavedInvoice() {
  const client = await getServer().signIn();
  const files = [{ sample, format: 'xml' }];
  const [invoice] = await seedSampleFiles(getServer().context, client.user.id, files);
  return { client, invoice };
}

it('acceptance 4: a saved invoice goes from checking to genuine and has a certificate', async () => {
  const client = await getServer().signIn();
  const [draft] = await client.importFile(renderXml(sample));
  const page = await openPage({ client, path: `/review/${draft.id}` });

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expectVisible(page.getByText('Checking', { exact: true }));
  await expectVisible(page.getByText('Genuine', { exact: true }));

  await page.getByRole('button', { name: 'View certificate' }).click();
  await expectVisible(page.getByRole('button', { name: 'Page 1 of 1' }));
});

it('acceptance 5: changing the amount of a genuine invoice makes it unchecked', async () => {
  const { client, invoice } = await createUserWithSavedInvoice();
  await client.request(verificationEndpoints.verify, { params: { id: invoice.id } });
  const page = await openPage({ client, path: `/review/${invoice.id}` });
  await expectVisible(page.getByText('Genuine', { exact: true }));

  await page.getByRole('textbox', { name: 'Total', exact: true }).fill('113');
  await page.getByRole('textbox', { name: 'Amount before tax' }).fill('100');
  await page.getByRole('textbox', { name: 'Tax', exact: true }).fill('13');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(() => client.getInvoice(invoice.id))
    .toMatchObject({ totalAmount: 11300, verifyStatus: 'unchecked' });
  await expectVisible(page.getByText('Unchecked', { exact: true }));
});

it('acceptance 6: a buyer tax ID that differs from the buyer profile is flagged', async () => {
  const { client, invoice } = await createUserWithSavedInvoice();
  const body = { title: invoice.buyerName, taxId: '330000000000009' };
  await client.request(buyerProfileEndpoints.create, { body });
  const page = await openPage({ client, path: `/review/${invoice.id}` });

  await page.getByRole('button', { name: 'Verify', exact: true }).click();

  await expectVisible(page.getByText('The buyer tax ID differs from your buyer profile.'));
});

it('acceptance 8: a mailed OFD appears in Unfiled without a refresh', async () => {
  const client = await getServer().signIn();
  const page = await openPage({ client, path: '/invoices' });
  await expectVisible(page.getByText('No invoices yet'));

  await sendMail(getServer().inboxPort, {
    to: client.user.inboxAddress,
    attachments: [{ filename: '发票.ofd', content: await renderOfd(sample) }],
  });

  const row = page.getByRole('button', { name: sample.fields.sellerName });
  await expectVisible(row.getByText('New', { exact: true }));
  expect(await client.listInvoices()).toMatchObject([{ source: 'inbox', folderId: null }]);
});
