import { formatMoney, formatYuan, getLowConfidenceFields, invoiceEndpoints } from '@shipiao/domain';
import { expect, it } from 'vitest';

import { createSampleInvoice, renderPdf, renderPhoto } from '../../fixtures';
import { renderXml } from '../../fixtures/files';
import { expectHidden, expectVisible, setUpBrowserTest } from '../../support/browser-hooks';

// The printed tax ID has a wrong check character, so one field always has low confidence.
const photographedInvoice = createSampleInvoice('vat_ordinary', {
  buyerTaxId: '91330106MA27W4KX35',
});

const { getServer, openPage } = setUpBrowserTest({
  createCameraFeed: () => renderPhoto(photographedInvoice, { hasDesk: true, rotationDegrees: 2 }),
});

async function openAsNewUser(path, options = { permissions: ['camera'] }) {
  const client = await getServer().signIn();
  return { client, page: await openPage({ client, path, ...options }) };
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

async function readField(page, label) {
  return (await getField(page, label).inputValue()).replaceAll(' ', '');
}

async function takePhoto(page) {
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await getButton(page, 'Take photo').click();
}

async function chooseFiles(page, buttonName, files) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await fileChooser.setFiles(files);
}

async function createXmlFile(seed = 1) {
  const xml = await renderXml(createSampleInvoice('digital_ordinary', { seed }));
  return { name: `发票${seed}.xml`, mimeType: 'text/xml', buffer: Buffer.from(xml) };
}

async function openImportedDraft() {
  const client = await getServer().signIn();
  const [draft] = await client.importFile(await renderPdf(createSampleInvoice('vat_electronic')));
  return { client, draft, page: await openPage({ client, path: `/review/${draft.id}` }) };
}

it('acceptance 1: a fresh account shows the empty state and its two buttons', async () => {
  const page = await openPage();

  await getButton(page, 'Sign in with Apple').click();
  await page.getByRole('button', { name: 'Empty account' }).click();

  await expectVisible(page.getByText('No invoices yet'));
  await expectVisible(getButton(page, 'Scan'));
  await expectVisible(getButton(page, 'Import'));
});

it('acceptance 2: a photographed invoice fills Review and highlights low confidence', async () => {
  const { client, page } = await openAsNewUser('/capture');
  const { fields } = photographedInvoice;

  await takePhoto(page);

  await expectVisible(page.getByText('VAT ordinary invoice'));
  expect(await readField(page, 'Invoice code')).toBe(fields.invoiceCode);
  expect(await readField(page, 'Invoice number')).toBe(fields.invoiceNumber);
  expect(await readField(page, 'Issue date')).toBe(fields.issueDate);
  expect(await readField(page, 'Total')).toBe(formatYuan(fields.totalAmount));
  expect(await readField(page, 'Check code (last 6)')).toBe(fields.checkCodeLast6);

  const [draft] = await client.listInvoices();
  const lowConfidenceFields = getLowConfidenceFields(draft.ocrConfidence);
  expect(lowConfidenceFields).toContain('buyerTaxId');
  expect(await page.getByText(/^Please check/).count()).toBe(lowConfidenceFields.length);
});

it('acceptance 3: a 7-digit number shows a field error and saves nothing', async () => {
  const { client, draft, page } = await openImportedDraft();

  await getField(page, 'Invoice number').fill('1234567');
  await getButton(page, 'Save').click();

  await expectVisible(page.getByText('Invoice number must be 8 digits'));
  expect(await client.request(invoiceEndpoints.get, { params: { id: draft.id } })).toEqual(draft);
});

it('acceptance 7: a PDF becomes a draft with its preview, and a repeat is rejected', async () => {
  const sample = createSampleInvoice('digital_special');
  const file = { name: '发票.pdf', mimeType: 'application/pdf', buffer: await renderPdf(sample) };
  const { client, page } = await openAsNewUser('/import');

  await chooseFiles(page, 'Choose files', file);
  expect(await readField(page, 'Invoice number')).toBe(sample.fields.invoiceNumber);
  await expectVisible(page.getByRole('img', { name: 'Invoice preview' }));
  await expectVisible(getButton(page, 'Open the PDF original'));

  await getButton(page, 'Close').click();
  await getButton(page, 'Import').click();
  await chooseFiles(page, 'Choose files', file);
  await expectVisible(page.getByText('Already imported'));
  expect(await client.listInvoices()).toMatchObject([{ status: 'draft', originalFormat: 'pdf' }]);
});

it('acceptance 12: a photo taken offline waits, and is processed after reconnecting', async () => {
  const { page } = await openAsNewUser('/invoices');
  await getButton(page, 'Scan').click();
  // A phone has its fonts on disk, but the page is still downloading them.
  await page.waitForFunction(() => document.fonts.status === 'loaded');
  await page.context().setOffline(true);

  await takePhoto(page);
  await page.getByRole('button', { name: 'Waiting for network' }).click();
  expect(await getButton(page, 'Verify').isDisabled()).toBe(true);

  await page.context().setOffline(false);
  expect(await readField(page, 'Invoice number')).toBe(photographedInvoice.fields.invoiceNumber);
});

it('a batch of camera and gallery photos is saved one after another', async () => {
  const receipt = createSampleInvoice('taxi');
  const file = { name: 'taxi.jpg', mimeType: 'image/jpeg', buffer: await renderPhoto(receipt) };
  const { page } = await openAsNewUser('/capture');

  await page.getByRole('radio', { name: 'Batch' }).click();
  await takePhoto(page);
  await chooseFiles(page, 'Choose from gallery', file);
  await expectVisible(page.getByText('2 / 20'));
  await getButton(page, 'Done').click();
  await getButton(page, 'Save & next').click();
  await getButton(page, 'Save & finish').click();

  await expectVisible(page.getByText('2 saved'));
  const totalAmount = photographedInvoice.fields.totalAmount;
  await expectVisible(page.getByText(formatMoney(totalAmount)));
  await expectVisible(page.getByText(formatMoney(receipt.fields.totalAmount)));
});

it('a denied camera explains why and offers the gallery', async () => {
  const { page } = await openAsNewUser('/capture', { permissions: [] });

  await expectVisible(page.getByText('Camera access is off'));
  await expectVisible(getButton(page, 'Choose from gallery'));
});

it('a rejected file shows its reason while the others are imported', async () => {
  const { client, page } = await openAsNewUser('/import');
  const emptyFile = { name: 'empty.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(0) };

  await chooseFiles(page, 'Choose files', [emptyFile, await createXmlFile()]);

  await expectVisible(page.getByRole('alert').filter({ hasText: 'is empty' }));
  await expect.poll(() => client.listInvoices()).toHaveLength(1);
});

it.each(['/files', '/invoices/recognize'])(
  'a lost reply to POST %s creates one invoice',
  async (path) => {
    const { client, page } = await openAsNewUser('/import');
    // The server handles the request, and the browser drops the response.
    const devTools = await page.context().newCDPSession(page);
    const lostReply = new Promise((resolve) => devTools.once('Fetch.requestPaused', resolve));
    await devTools.send('Fetch.enable', {
      patterns: [{ urlPattern: `*${path}`, requestStage: 'Response' }],
    });

    await chooseFiles(page, 'Choose files', await createXmlFile());
    const { requestId, responseStatusCode } = await lostReply;
    await devTools.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' });
    await devTools.send('Fetch.disable');

    expect(responseStatusCode).toBe(200);
    await expectVisible(getField(page, 'Invoice number'));
    expect(await client.listInvoices()).toHaveLength(1);
  },
);

it('a photo in the batch tray survives a restart', async () => {
  const { client, page } = await openAsNewUser('/capture');
  await page.getByRole('radio', { name: 'Batch' }).click();
  await takePhoto(page);
  await expectVisible(page.getByText('1 / 20'));

  await page.goto('/invoices');

  await expect.poll(() => client.listInvoices()).toHaveLength(1);
});

it('a queued file survives a restart', async () => {
  const { client, page } = await openAsNewUser('/import');
  await page.route('**/files', (route) => route.abort());
  await chooseFiles(page, 'Choose files', await createXmlFile());
  await expectVisible(page.getByText('Waiting for network'));

  await page.goto('/invoices');
  await expectVisible(page.getByText('发票1.xml'));
  await page.unrouteAll();

  await expectHidden(page.getByText('发票1.xml'));
  expect(await client.listInvoices()).toHaveLength(1);
});

it('an opened invoice and its preview are readable after a restart without the server', async () => {
  const { draft, page } = await openImportedDraft();
  await expectVisible(page.getByRole('img', { name: 'Invoice preview' }));

  await page.route('**', (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
  await page.reload();

  expect(await readField(page, 'Invoice number')).toBe(draft.invoiceNumber);
  await expectVisible(page.getByRole('img', { name: 'Invoice preview' }));
});

it('tapping where a value was read focuses its field and zooms the preview', async () => {
  const { page } = await openImportedDraft();
  const source = page.getByTestId('source-invoiceNumber');
  const getSourceWidth = async () => (await source.boundingBox()).width;
  const initialWidth = await getSourceWidth();

  await source.click();

  await expectVisible(getField(page, 'Invoice number').and(page.locator(':focus')));
  await expect.poll(getSourceWidth).toBeGreaterThan(3 * initialWidth);
});
