import { exportEndpoints, verificationEndpoints, type ExportRequest } from '@shipiao/domain';
import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { createSampleInvoice, renderPdf } from '../fixtures';
import { createZip, renderXml } from '../fixtures/files';
import { seedInvoices } from '../support/database-seed';
import { readPdfPageTexts, readWorksheetRecords } from '../support/document-readers';
import { setUpTestServer } from '../support/test-server-hooks';

const getServer = setUpTestServer();

const EXCLUSION_SHEET = '未纳入清单';
const TRIP = { isPassengerTransport: true, passengerName: '林晓' };
const GENUINE_SPECIAL = {
  type: 'digital_special',
  verifyStatus: 'genuine',
  amountExclTax: 10_000,
  taxAmount: 900,
  totalAmount: 10_900,
} as const;

async function seedAccount(overridesList: Parameters<typeof seedInvoices>[2] = []) {
  const client = await getServer().signIn();
  const invoices = await seedInvoices(getServer().context, client.user.id, overridesList);
  async function downloadExport(body: ExportRequest) {
    return client.downloadFile((await client.request(exportEndpoints.create, { body })).key);
  }
  return { client, invoices, downloadExport };
}

describe('originals', () => {
  test('every format of an invoice is exported unchanged under a readable name', async () => {
    const { client, downloadExport } = await seedAccount();
    const sample = createSampleInvoice('digital_ordinary', {
      issueDate: '2025-03-12',
      sellerName: '云栖文具店',
      totalAmount: 11_300,
    });
    const [pdf, xml] = [await renderPdf(sample), renderXml(sample)];
    await client.importFile(createZip({ 'a.pdf': pdf, 'a.xml': xml }));

    const baseName = `2025-03-12_云栖文具店_113.00元_${sample.fields.invoiceNumber}`;
    expect(unzipSync(await downloadExport({ content: 'originals' }))).toEqual({
      [`${baseName}.pdf`]: new Uint8Array(pdf),
      [`${baseName}.xml`]: new Uint8Array(xml),
    });
  });

  test('a file that holds several invoices is exported once', async () => {
    const { downloadExport } = await seedAccount([{}, {}, {}]);
    const names = Object.keys(unzipSync(await downloadExport({ content: 'originals' })));
    expect(names).toEqual([expect.stringMatching(/_等3张\.xml$/)]);
  });

  test('files whose names would be equal are numbered', async () => {
    const { client, downloadExport } = await seedAccount();
    const xml = renderXml(createSampleInvoice('digital_ordinary'));
    await client.importFile(xml);
    await client.importFile(Buffer.concat([xml, Buffer.from('\n')]));
    const [first, second] = Object.keys(unzipSync(await downloadExport({ content: 'originals' })));
    expect(second).toBe(first.replace('.xml', ' (2).xml'));
  });
});

test('a certificate export lists the invoices that have none', async () => {
  const { client, invoices, downloadExport } = await seedAccount([{}, {}]);
  await client.request(verificationEndpoints.verify, { params: { id: invoices[0].id } });

  const [certificate, exclusions] = Object.values(
    unzipSync(await downloadExport({ content: 'certificates' })),
  );
  expect((await readPdfPageTexts(certificate))[0]).toContain(invoices[0].invoiceNumber);
  expect(await readWorksheetRecords(exclusions)).toMatchObject([
    { 发票号码: invoices[1].invoiceNumber, 未纳入原因: '没有查验凭证' },
  ]);
});

describe('passenger deduction table', () => {
  test('each mode of transport uses its formula, and the last row is their sum', async () => {
    const { downloadExport } = await seedAccount([
      { ...TRIP, type: 'train', invoiceNumber: '1', fareAmount: 10_900, totalAmount: 10_900 },
      {
        ...TRIP,
        type: 'air_itinerary',
        invoiceNumber: '2',
        fareAmount: 80_000,
        fuelSurcharge: 6000,
        totalAmount: 91_000,
      },
      { ...TRIP, type: 'other', invoiceNumber: '3', totalAmount: 5000 },
    ]);
    expect(
      await readWorksheetRecords(await downloadExport({ content: 'passenger_deduction' })),
    ).toMatchObject([
      { 不含税金额: 100, 税率: 0.09, 可抵扣税额: 9 },
      { 不含税金额: 788.99, 税率: 0.09, 可抵扣税额: 71.01 },
      { 不含税金额: 48.54, 税率: 0.03, 可抵扣税额: 1.46 },
      { 序号: '合计', 不含税金额: 937.53, 可抵扣税额: 81.47 },
    ]);
  });

  test('an excluded ticket shows its reason and its tax outside the total', async () => {
    const { downloadExport } = await seedAccount([
      { type: 'taxi', isPassengerTransport: true, totalAmount: 10_300 },
    ]);
    const workbook = await downloadExport({ content: 'passenger_deduction' });
    expect(await readWorksheetRecords(workbook)).toMatchObject([{ 序号: '合计', 可抵扣税额: 0 }]);
    expect(await readWorksheetRecords(workbook, EXCLUSION_SHEET)).toMatchObject([
      { 未纳入原因: '未注明旅客姓名', 参考税额: 3 },
    ]);
  });

  test('an invoice that is also in the VAT table is marked', async () => {
    const { downloadExport } = await seedAccount([{ ...TRIP, ...GENUINE_SPECIAL }]);
    const [record] = await readWorksheetRecords(
      await downloadExport({ content: 'passenger_deduction' }),
    );
    expect(record).toMatchObject({ 备注: expect.stringContaining('请勿重复抵扣') });
  });
});

describe('VAT batch deduction table', () => {
  test('it has the 21 text columns of the platform’s template', async () => {
    const { invoices, downloadExport } = await seedAccount([
      {
        ...GENUINE_SPECIAL,
        type: 'vat_special',
        invoiceCode: '3300251130',
        invoiceNumber: '00000042',
      },
      { ...GENUINE_SPECIAL, taxAmount: null },
    ]);
    const records = await readWorksheetRecords(await downloadExport({ content: 'vat_deduction' }));
    const amounts = { '金额*': '100.00', '票面税额*': '9.00', '有效抵扣税额*': '9.00' };
    expect(Object.keys(records[0])).toHaveLength(21);
    expect(records).toMatchObject([
      { ...amounts, 数电票号码: null, 发票代码: '3300251130', 发票号码: '00000042' },
      { ...amounts, 数电票号码: invoices[1].invoiceNumber, 发票代码: null, 发票号码: null },
    ]);
  });

  test('ordinary and unverified invoices are listed as excluded', async () => {
    const { downloadExport } = await seedAccount([
      { ...GENUINE_SPECIAL, type: 'digital_ordinary', issueDate: '2025-01-01' },
      { ...GENUINE_SPECIAL, verifyStatus: 'unchecked' },
    ]);
    const workbook = await downloadExport({ content: 'vat_deduction' });
    expect(await readWorksheetRecords(workbook)).toEqual([]);
    expect(await readWorksheetRecords(workbook, EXCLUSION_SHEET)).toMatchObject([
      { 未纳入原因: '不是专用发票' },
      { 未纳入原因: '尚未验真' },
    ]);
  });
});

describe('invoice set and date range', () => {
  const DATES = ['2025-02-28', '2025-03-01', '2025-03-31', '2025-04-01'];
  const MARCH = { content: 'vat_deduction', from: '2025-03-01', to: '2025-03-31' } as const;

  test('a range includes its first and last day', async () => {
    const { downloadExport } = await seedAccount(
      DATES.map((issueDate) => ({ ...GENUINE_SPECIAL, issueDate })),
    );
    const records = await readWorksheetRecords(await downloadExport(MARCH));
    expect(records.map((record) => record['开票日期*'])).toEqual(['2025-03-01', '2025-03-31']);
  });

  test('a range narrows the given invoices', async () => {
    const { invoices, downloadExport } = await seedAccount(
      DATES.map((issueDate) => ({ ...GENUINE_SPECIAL, issueDate })),
    );
    const invoiceIds = invoices.slice(0, 2).map(({ id }) => id);
    const records = await readWorksheetRecords(await downloadExport({ ...MARCH, invoiceIds }));
    expect(records.map((record) => record['开票日期*'])).toEqual(['2025-03-01']);
  });

  test('a range that ends before it starts is rejected', async () => {
    const { downloadExport } = await seedAccount();
    await expect(downloadExport({ ...MARCH, to: '2025-02-01' })).rejects.toMatchObject({
      status: 422,
      fields: { to: 'invalid_date_range' },
    });
  });

  test('another user’s invoice is not found', async () => {
    const [{ id }] = (await seedAccount([{}])).invoices;
    const { downloadExport } = await seedAccount();
    await expect(downloadExport({ content: 'originals', invoiceIds: [id] })).rejects.toMatchObject({
      status: 404,
    });
  });
});

test('without SMTP_URL, e-mailing an export says that it is not set up', async () => {
  const { client } = await seedAccount();
  const { key } = await client.request(exportEndpoints.create, { body: { content: 'originals' } });
  await expect(
    client.request(exportEndpoints.sendEmail, { body: { key, to: 'lin@example.com' } }),
  ).rejects.toMatchObject({ code: 'email_not_configured' });
});
