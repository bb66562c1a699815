import { buyerProfileEndpoints } from '@shipiao/domain';
import { beforeEach, expect, it } from 'vitest';

import { setUpTestServer } from '../support/test-server-hooks';

const getServer = setUpTestServer();
let client;

beforeEach(async () => {
  client = await getServer().signIn();
});

function createProfile(title, overrides) {
  const body = { title, taxId: '330000000000002', ...overrides };
  return client.request(buyerProfileEndpoints.create, { body });
}

async function listDefaultTitles() {
  const { buyerProfiles } = await client.request(buyerProfileEndpoints.list);
  return buyerProfiles.filter(({ isDefault }) => isDefault).map(({ title }) => title);
}

it('a tax ID typed with spaces, full-width digits and lower case is normalized', async () => {
  const profile = await createProfile('A', { taxId: '９１33 0000 ma00 0000 1x' });
  expect(profile.taxId).toBe('91330000MA0000001X');
});

it('a tax ID of the wrong length is rejected', async () => {
  await expect(createProfile('A', { taxId: '1234' })).rejects.toMatchObject({
    status: 422,
    fields: { taxId: 'invalid_tax_id' },
  });
});

it('the first profile becomes the default', async () => {
  await createProfile('A');
  await createProfile('B');
  expect(await listDefaultTitles()).toEqual(['A']);
});

it('concurrent requests for the default leave exactly one', async () => {
  await Promise.all(['A', 'B', 'C'].map((title) => createProfile(title, { isDefault: true })));
  expect(await listDefaultTitles()).toHaveLength(1);
});

it('deleting the default promotes the oldest remaining profile', async () => {
  const { id } = await createProfile('A');
  await createProfile('B');
  await createProfile('C');
  await client.request(buyerProfileEndpoints.delete, { params: { id } });
  expect(await listDefaultTitles()).toEqual(['B']);
});
