import { buyerProfileEndpoints } from '@shipiao/domain';
import { importSellerList } from '@shipiao/server/verification/import-seller-list';
import { beforeEach, describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/test-server-hooks';
import { createVerificationScenario } from '../support/verification-scenario';

const PARTIES = {
  sellerName: '示例商贸（上海）有限公司',
  sellerTaxId: '310000000000001',
  buyerName: '示例科技有限公司',
  buyerTaxId: '330000000000002',
};
const PROFILE_WITH_OTHER_TAX_ID = { title: PARTIES.buyerName, taxId: '330000000000009' };

const getServer = setUpTestServer();

const createScenario = (overrides) =>
  createVerificationScenario(getServer(), { ...PARTIES, ...overrides });
const importSellers = (sellers) => importSellerList(getServer().context.db, sellers);

beforeEach(() => importSellers([]));

it('with no list and no profile, the result says that neither was checked', async () => {
  const { verifyInvoice } = await createScenario();
  expect(await verifyInvoice()).toMatchObject({
    riskFlags: [],
    isSellerChecked: false,
    isBuyerChecked: false,
  });
});

describe('buyer check', () => {
  it('flags a tax ID that differs from the profile', async () => {
    const { client, verifyInvoice } = await createScenario();
    await client.request(buyerProfileEndpoints.create, { body: PROFILE_WITH_OTHER_TAX_ID });
    expect((await verifyInvoice()).riskFlags).toEqual(['buyer_taxid_mismatch']);
  });

  it('flags only genuine invoices', async () => {
    const { client, verifyInvoice } = await createScenario({
      invoiceNumber: '25332000000000009003',
    });
    await client.request(buyerProfileEndpoints.create, { body: PROFILE_WITH_OTHER_TAX_ID });
    expect((await verifyInvoice()).riskFlags).toEqual([]);
  });

  it('clears the flag when the profile is corrected, without another check', async () => {
    const { client, verifyInvoice, getInvoice } = await createScenario();
    const { id } = await client.request(buyerProfileEndpoints.create, {
      body: PROFILE_WITH_OTHER_TAX_ID,
    });
    await verifyInvoice();
    await client.request(buyerProfileEndpoints.update, {
      params: { id },
      body: { taxId: PARTIES.buyerTaxId },
    });
    expect(await getInvoice()).toMatchObject({ verifyStatus: 'genuine', riskFlags: [] });
  });
});

describe('dishonest seller list', () => {
  it.each([
    ['tax ID', { name: '曾用名有限公司', taxId: PARTIES.sellerTaxId }],
    ['name', { name: '示例商贸(上海)有限公司', taxId: null }],
  ])('flags a seller listed by %s', async (_column, seller) => {
    const { verifyInvoice } = await createScenario();
    await importSellers([seller]);
    expect((await verifyInvoice()).riskFlags).toEqual(['seller_dishonest']);
  });

  it('an import syncs new flags on invoices that are already genuine', async () => {
    const { client, verifyInvoice } = await createScenario();
    await verifyInvoice();
    const { cursor } = await client.listChanges();
    await importSellers([{ name: null, taxId: PARTIES.sellerTaxId }]);
    expect((await client.listChanges(cursor)).invoices).toMatchObject([
      { riskFlags: ['seller_dishonest'] },
    ]);
  });

  it('an import clears the flag of a seller that left the list', async () => {
    const { verifyInvoice, getInvoice } = await createScenario();
    await importSellers([{ name: null, taxId: PARTIES.sellerTaxId }]);
    await verifyInvoice();
    await importSellers([{ name: '另一家有限公司', taxId: null }]);
    expect((await getInvoice()).riskFlags).toEqual([]);
  });
});
