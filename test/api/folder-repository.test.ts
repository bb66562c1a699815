import { computeTotals, folderEndpoints } from '@shipiao/domain';
import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { FOLDERS_KEY, createFolderRepository } from '@/features/folders/folder-repository';
import { summarizeFolders } from '@/features/folders/model/folder-summary';
import { getIds } from '@/features/invoices/model/collections';
import { createInvoiceStore } from '@/features/sync/invoice-store';

import { seedInvoices } from '../support/database-seed';
import { setUpTestServer } from '../support/test-server-hooks';

const AMOUNTS = [1, 20, 300, 4000, 50_000, 600_000];
const EMPTY_CACHE = { load: async () => null, save: async () => {} };

const getServer = setUpTestServer();

const commandArbitrary = fc.record({
  type: fc.constantFrom('create', 'move', 'move', 'move', 'delete', 'undo', 'undo'),
  folderIndex: fc.nat(),
  amounts: fc.subarray(AMOUNTS, { minLength: 1 }),
});

/** Connects the app's folder repository and invoice store to the real server. */
async function createDevice() {
  const api = await getServer().signIn();
  const rows = AMOUNTS.map((totalAmount) => ({ totalAmount }));
  const invoices = await seedInvoices(getServer().context, api.user.id, rows);
  const queryClient = new QueryClient();
  const invoiceStore = createInvoiceStore(api, EMPTY_CACHE);
  const repository = createFolderRepository({ api, queryClient, invoiceStore });
  await invoiceStore.sync();
  await Promise.all(['A', 'B'].map(repository.createFolder));

  const getFolders = () => queryClient.getQueryData(FOLDERS_KEY);
  const getSummaries = () => summarizeFolders(getFolders(), invoiceStore.state.getState().invoices);
  return { api, invoices, invoiceStore, repository, getFolders, getSummaries };
}

/** Runs `commands` without waiting for the server, as a fast user on a slow connection would. */
async function runCommands({ invoices, repository, getFolders }, commands, onStep = () => {}) {
  const requests = [];
  let lastChange = null;
  for (const [index, { type, folderIndex, amounts }] of commands.entries()) {
    const folder = getFolders()[folderIndex % (getFolders().length + 1)];
    if (type === 'create') {
      await repository.createFolder(`Folder ${index}`);
    } else if (type === 'undo') {
      requests.push(lastChange?.undo());
      lastChange = null;
    } else if (type === 'move') {
      const invoiceIds = getIds(
        invoices.filter(({ totalAmount }) => amounts.includes(totalAmount)),
      );
      lastChange = repository.moveInvoices(invoiceIds, folder?.id ?? null);
    } else if (folder) {
      lastChange = repository.deleteFolder(folder);
    }
    requests.push(lastChange?.request);
    onStep();
  }
  return requests;
}

function getAmountsByFolder({ unfiled, summaries }) {
  const entries = summaries.map(({ folder, totals }) => [folder.name, totals.totalAmount]);
  return { Unfiled: unfiled.totals.totalAmount, ...Object.fromEntries(entries) };
}

function assertForRandomCommands(predicate) {
  const commandsArbitrary = fc.array(commandArbitrary, { minLength: 8, maxLength: 16 });
  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    const device = await createDevice();
    await predicate(device, commands);
    await device.invoiceStore.sync();
  });
  return fc.assert(property, { numRuns: 10 });
}

it('shows folders and Unfiled that add up to the account after every change', async () => {
  await assertForRandomCommands(async (device, commands) => {
    const requests = await runCommands(device, commands, () => {
      const amounts = Object.values(getAmountsByFolder(device.getSummaries()));
      expect(amounts.reduce((sum, amount) => sum + amount)).toBe(
        computeTotals(device.invoices).totalAmount,
      );
    });
    await Promise.all(requests);
  });
});

it('predicts optimistically the state that the server ends up in', async () => {
  await assertForRandomCommands(async (device, commands) => {
    const requests = await runCommands(device, commands);
    const predictedAmounts = getAmountsByFolder(device.getSummaries());
    await Promise.all(requests);

    const { folders } = await device.api.request(folderEndpoints.list);
    const serverSummaries = summarizeFolders(folders, await device.api.listInvoices());
    expect(getAmountsByFolder(serverSummaries)).toEqual(predictedAmounts);
  });
});
