import { randomUUID } from 'node:crypto';

import { folderEndpoints, invoiceEndpoints } from '@shipiao/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { seedInvoices } from '../support/database-seed';
import { setUpTestServer } from '../support/test-server-hooks';

const getServer = setUpTestServer();
const NAME_TAKEN_ERROR = { status: 409, code: 'folder_name_taken' };

let client;
beforeEach(async () => {
  client = await getServer().signIn();
});

const addInvoices = (...list) => seedInvoices(getServer().context, client.user.id, list);
const createFolder = (name) => client.request(folderEndpoints.create, { body: { name } });
const updateFolder = (id, body) => client.request(folderEndpoints.update, { params: { id }, body });
const deleteFolder = (id) => client.request(folderEndpoints.delete, { params: { id } });
const restoreFolder = (id) => client.request(folderEndpoints.restore, { params: { id } });
const moveInvoices = (invoiceIds, folderId) =>
  client.request(invoiceEndpoints.move, { body: { invoiceIds, folderId } });

describe('folder names', () => {
  it('trims the name', async () => {
    expect((await createFolder('  差旅　')).name).toBe('差旅');
  });

  it('counts an emoji sequence as one character', async () => {
    const name = '👨‍👩‍👧'.repeat(30);
    expect((await createFolder(name)).name).toBe(name);
  });

  it.each([
    [' ', 'required'],
    ['票'.repeat(31), 'too_long'],
  ])('rejects the name "%s" as %s', async (name, errorCode) => {
    await expect(createFolder(name)).rejects.toMatchObject({ fields: { name: errorCode } });
  });

  it('rejects a name that differs from another only in case or width', async () => {
    await createFolder('Trip 1');
    await expect(createFolder('ＴＲＩＰ １')).rejects.toMatchObject(NAME_TAKEN_ERROR);
  });

  it("rejects a rename to another folder's name", async () => {
    await createFolder('Trip');
    const { id } = await createFolder('Meals');
    await expect(updateFolder(id, { name: 'trip' })).rejects.toMatchObject(NAME_TAKEN_ERROR);
  });

  it('allows a rename that changes only the case', async () => {
    const { id } = await createFolder('trip');
    expect((await updateFolder(id, { name: 'Trip' })).name).toBe('Trip');
  });

  it('does not restore a folder whose name has been reused', async () => {
    const { id } = await createFolder('Trip');
    await deleteFolder(id);
    await createFolder('Trip');

    await expect(restoreFolder(id)).rejects.toMatchObject(NAME_TAKEN_ERROR);
  });

  it('keeps the name when a folder is pinned', async () => {
    const folder = await createFolder('Trip');
    expect(await updateFolder(folder.id, { isPinned: true })).toEqual({
      ...folder,
      isPinned: true,
    });
  });
});

describe('moving invoices', () => {
  it('moves none if one id is unknown', async () => {
    const folder = await createFolder('Trip');
    const [{ id }] = await addInvoices({});

    await expect(moveInvoices([id, randomUUID()], folder.id)).rejects.toMatchObject({
      status: 404,
    });
    expect((await client.getInvoice(id)).folderId).toBeNull();
  });

  it('changes nothing but the folder', async () => {
    const { id: folderId } = await createFolder('Trip');
    const [invoice] = await addInvoices({ verifyStatus: 'genuine', verifiedAt: new Date() });

    await moveInvoices([invoice.id], folderId);

    const expectedInvoice = { ...invoice, folderId, updatedAt: expect.any(String) };
    expect(await client.getInvoice(invoice.id)).toEqual(expectedInvoice);
  });
});

describe('concurrent requests', () => {
  it('creates one folder when a name is submitted several times', async () => {
    const results = await Promise.allSettled([1, 2, 3].map(() => createFolder('Trip')));
    expect(results.map((result) => result.reason?.status ?? 200).sort()).toEqual([200, 409, 409]);
  });

  it('leaves no invoice in a folder that is deleted during a move', async () => {
    const [{ id }] = await addInvoices({});

    for (let round = 0; round < 20; round += 1) {
      const folder = await createFolder('Trip');
      const [move] = await Promise.allSettled([
        moveInvoices([id], folder.id),
        deleteFolder(folder.id),
      ]);

      expect(move.reason?.status ?? 200).toBeOneOf([200, 404]);
      expect((await client.getInvoice(id)).folderId).toBeNull();
    }
  });
});
