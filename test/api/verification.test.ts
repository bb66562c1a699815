import { getBeijingDate, verificationEndpoints } from '@shipiao/domain';
import { verificationRecords } from '@shipiao/server/verification/tables';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { createFakeVerificationSource } from '../fakes/verification-source';
import { setUpTestServer } from '../support/test-server-hooks';
import { createVerificationScenario } from '../support/verification-scenario';

const verificationSource = createFakeVerificationSource();
const getServer = setUpTestServer({ verificationSource });

const createScenario = (overrides) => createVerificationScenario(getServer(), overrides);

describe('outcomes', () => {
  it.each([
    ['0001', 'genuine'],
    ['9001', 'mismatch'],
    ['9002', 'not_found'],
    ['9003', 'voided'],
    ['9004', 'red_reversed'],
    ['9005', 'failed'],
  ])('an invoice whose number ends in %s becomes %s', async (suffix, verifyStatus) => {
    const { verifyInvoice, getInvoice } = await createScenario({
      invoiceNumber: `2533200000000000${suffix}`,
    });
    expect(await verifyInvoice()).toMatchObject({ verifyStatus });
    expect(await getInvoice()).toMatchObject({ verifyStatus });
  });

  it('a found invoice with a different official total is a mismatch', async () => {
    const { verifyInvoice, invoice } = await createScenario();
    const response = await verificationSource.verifyInvoice({ ...invoice, totalAmount: 1 });
    vi.spyOn(verificationSource, 'verifyInvoice').mockResolvedValueOnce(response);
    expect(await verifyInvoice()).toMatchObject({
      verifyStatus: 'mismatch',
      rawSummary: { totalAmount: 1 },
    });
  });

  it('a taxi receipt is not verifiable and spends no check', async () => {
    const { verifyInvoice } = await createScenario({ type: 'taxi' });
    expect(await verifyInvoice()).toMatchObject({
      verifyStatus: 'not_verifiable',
      remainingCheckCount: 5,
    });
  });

  it('a missing input is rejected by name', async () => {
    const { verifyInvoice } = await createScenario({
      type: 'vat_ordinary',
      invoiceCode: '033002500104',
      invoiceNumber: '20250001',
    });
    await expect(verifyInvoice()).rejects.toMatchObject({
      status: 422,
      fields: { checkCodeLast6: 'required' },
    });
  });
});

describe('certificate', () => {
  it('is downloadable as a PDF', async () => {
    const { verifyInvoice, client } = await createScenario();
    const certificate = await client.downloadFile((await verifyInvoice()).certificateFileKey);
    expect(certificate.toString('latin1', 0, 5)).toBe('%PDF-');
  });

  it('is not issued for a failed check', async () => {
    const { verifyInvoice } = await createScenario({ invoiceNumber: '25332000000000009005' });
    expect((await verifyInvoice()).certificateFileKey).toBeNull();
  });

  it('is deleted with its invoice', async () => {
    const { verifyInvoice, client, invoice } = await createScenario();
    const { certificateFileKey } = await verifyInvoice();
    await client.deleteInvoice(invoice.id);
    await expect(client.downloadFile(certificateFileKey)).rejects.toMatchObject({ status: 404 });
  });
});

describe('saving and editing', () => {
  it('the first save starts a check', async () => {
    const { updateInvoice, getInvoice } = await createScenario({ status: 'draft' });
    expect(await updateInvoice({ status: 'saved' })).toMatchObject({ verifyStatus: 'checking' });
    await expect.poll(getInvoice).toMatchObject({ verifyStatus: 'genuine' });
  });

  it('the first save starts no check while an input is missing', async () => {
    const { updateInvoice } = await createScenario({
      status: 'draft',
      type: 'vat_special',
      invoiceCode: '3300251130',
      invoiceNumber: '20250001',
    });
    expect(await updateInvoice({ status: 'saved' })).toMatchObject({ verifyStatus: 'unchecked' });
  });

  it('editing a key field discards the result', async () => {
    const { verifyInvoice, updateInvoice, client, invoice } = await createScenario();
    await verifyInvoice();
    await updateInvoice({ totalAmount: 1 });
    expect(
      await client.request(verificationEndpoints.getResult, { params: { id: invoice.id } }),
    ).toMatchObject({ verifyStatus: 'unchecked', certificateFileKey: null });
  });

  it('editing another field keeps the result', async () => {
    const { verifyInvoice, updateInvoice, invoice } = await createScenario();
    await verifyInvoice();
    const edited = await updateInvoice({ passengerName: '张三', totalAmount: invoice.totalAmount });
    expect(edited.verifyStatus).toBe('genuine');
  });
});

describe('daily limit', () => {
  it('exactly five of twelve concurrent requests are checked', async () => {
    const { client, invoice } = await createScenario();
    const responses = await Promise.all(
      Array.from({ length: 12 }, () =>
        client.fetch(`/invoices/${invoice.id}/verify`, { method: 'POST' }),
      ),
    );
    const statuses = responses.map(({ status }) => status).sort();
    expect(statuses).toEqual([...Array(5).fill(200), ...Array(7).fill(429)]);
  });

  it('a check made before midnight in Beijing does not count', async () => {
    const { verifyInvoice, invoice } = await createScenario();
    await verifyInvoice();
    const beijingMidnight = Date.parse(`${getBeijingDate()}T00:00:00+08:00`);
    await getServer()
      .context.db.update(verificationRecords)
      .set({ requestedAt: new Date(beijingMidnight - 1) })
      .where(eq(verificationRecords.invoiceId, invoice.id));
    expect((await verifyInvoice()).remainingCheckCount).toBe(4);
  });
});

describe('without a verification source', () => {
  const getUnconfiguredServer = setUpTestServer({ verificationSource: null });

  it('a check fails, says why and spends none of the five', async () => {
    const { verifyInvoice } = await createVerificationScenario(getUnconfiguredServer());
    expect(await verifyInvoice()).toMatchObject({
      verifyStatus: 'failed',
      isSourceConfigured: false,
      remainingCheckCount: 5,
    });
  });
});
