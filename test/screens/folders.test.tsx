import { folderEndpoints, invoiceEndpoints } from '@shipiao/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ApiError } from '@/services/api/api-error';

import { createInMemoryBackend } from '../fakes/in-memory-backend';
import { createFolder, createInvoice } from '../fakes/records';
import { pressControl } from './support/actions';
import { getFolderLabels, getInvoiceTitles } from './support/list-queries';
import { setOnline } from './support/network';
import { advanceTime, renderApp } from './support/render-app';

const UNDO_DURATION_MS = 8000;

const travel = createFolder({ name: 'Travel' });
const hotel = createInvoice({ sellerName: 'Hotel', totalAmount: 60_000, folderId: travel.id });
const taxi = createInvoice({
  type: 'taxi',
  sellerName: 'Cab',
  totalAmount: 4000,
  folderId: travel.id,
  verifyStatus: 'mismatch',
});
const shop = createInvoice({ sellerName: 'Shop', totalAmount: 1000 });

const TRAVEL_URL = `/folders/${travel.id}`;
const INITIAL_LABELS = ['Travel, 2 invoices, ¥640.00', 'Unfiled, 1 invoice, ¥10.00'];

async function renderFolders({
  url = '/folders',
  folders = [travel],
  invoices = [hotel, taxi, shop],
} = {}) {
  const backend = createInMemoryBackend({ folders, invoices });
  await renderApp({ backend, url });
  return backend;
}

async function chooseMenuItem(label) {
  fireEvent(screen.getByLabelText(/^Travel,/), 'longPress');
  await pressControl(label);
}

async function submitName(name) {
  fireEvent.changeText(screen.getByLabelText('Folder name'), name);
  await pressControl('Save');
}

async function moveInvoice(title, folderName) {
  fireEvent(screen.getByLabelText(new RegExp(`^${title},`)), 'longPress');
  await pressControl('Move');
  await pressControl(folderName);
}

describe('the folder list', () => {
  it('says that everything is filed when Unfiled is empty', async () => {
    await renderFolders({ invoices: [hotel] });
    expect(screen.getByText('Everything is filed')).toBeVisible();
    expect(screen.queryByText('Sort now')).toBeNull();
  });

  it('says how many invoices a total excludes', async () => {
    await renderFolders({ invoices: [hotel, { ...taxi, status: 'draft' }] });
    expect(getFolderLabels()).toContain('Travel, 2 invoices · 1 not in total, ¥600.00');
  });

  it.each([
    [8, 0],
    [9, 1],
  ])('with %i folders has %i search fields', async (length, expectedCount) => {
    await renderFolders({ folders: Array.from({ length }, () => createFolder()) });
    expect(screen.queryAllByPlaceholderText('Search folders')).toHaveLength(expectedCount);
  });

  it('deletes an empty folder without a confirmation', async () => {
    const backend = await renderFolders({ invoices: [] });
    await chooseMenuItem('Delete');
    expect(backend.folders.size).toBe(0);
  });

  it('shows a deletion before the server answers', async () => {
    const backend = await renderFolders();
    backend.handle(folderEndpoints.delete, () => new Promise(() => {}));
    await chooseMenuItem('Delete');
    await pressControl('Delete folder');
    expect(getFolderLabels()).toEqual(['Unfiled, 3 invoices, ¥650.00']);
  });

  it('rolls a deletion back when the server is unreachable', async () => {
    const backend = await renderFolders();
    await chooseMenuItem('Delete');
    backend.isReachable = false;
    await pressControl('Delete folder');
    expect(screen.getByText(/^The folder wasn’t deleted/)).toBeOnTheScreen();
    expect(getFolderLabels()).toEqual(INITIAL_LABELS);
  });

  it('rolls a pin back when the server is unreachable', async () => {
    const backend = await renderFolders();
    backend.isReachable = false;
    await chooseMenuItem('Pin');
    expect(getFolderLabels()).toEqual(INITIAL_LABELS);
  });

  it('explains a refused Undo and keeps the folder deleted', async () => {
    const backend = await renderFolders();
    backend.rejectNextRequest(folderEndpoints.restore, new ApiError('folder_name_taken'));
    await chooseMenuItem('Delete');
    await pressControl('Delete folder');
    await pressControl('Undo');
    expect(screen.getByText(/^Couldn’t undo\. You already have a folder/)).toBeOnTheScreen();
    expect(getFolderLabels()).toEqual(['Unfiled, 3 invoices, ¥650.00']);
  });
});

describe('the folder name form', () => {
  it.each([
    ['a blank name', '  ', 'Enter a folder name'],
    ['31 characters', '票'.repeat(31), 'A folder name can have at most 30 characters'],
  ])('rejects %s without a request', async (_description, name, expectedMessage) => {
    const backend = await renderFolders();
    await pressControl('New folder');
    await submitName(name);
    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(backend.getRequests(folderEndpoints.create)).toEqual([]);
  });

  it('counts an emoji sequence as one character', async () => {
    await renderFolders();
    await pressControl('New folder');
    fireEvent.changeText(screen.getByLabelText('Folder name'), '家庭游👨‍👩‍👧');
    expect(await screen.findByText('4 / 30')).toBeVisible();
  });

  it('keeps the typed name when saving fails', async () => {
    const backend = await renderFolders();
    await chooseMenuItem('Rename');
    backend.isReachable = false;
    await submitName('Suzhou');
    expect(screen.getByLabelText('Folder name')).toHaveDisplayValue('Suzhou');
  });
});

describe('a folder', () => {
  it('shows the amount that is not yet claimed', async () => {
    const invoices = [
      hotel,
      { ...shop, folderId: travel.id },
      { ...taxi, reimbursementId: 'reimbursement-id' },
    ];
    await renderFolders({ url: TRAVEL_URL, invoices });
    expect(screen.getByLabelText('Not yet claimed, ¥610.00')).toBeVisible();
  });

  it.each([
    ['an attention chip', '1 failed check'],
    ['a legend row', 'Taxi receipt, 1 invoice, ¥40.00'],
  ])('clears the filter of %s when its last invoice is moved out', async (_description, name) => {
    await renderFolders({ url: TRAVEL_URL });
    await pressControl(name, 'checkbox');
    expect(getInvoiceTitles()).toEqual(['Cab']);
    await moveInvoice('Cab', 'Unfiled');
    expect(getInvoiceTitles()).toEqual(['Hotel']);
  });

  it.each([
    ['Capture', ['Scan to this folder'], '/capture'],
    ['Import', ['More', 'Import to this folder'], '/import'],
  ])('passes its id to %s', async (_name, labels, pathname) => {
    await renderFolders({ url: TRAVEL_URL });
    for (const label of labels) await pressControl(label);
    expect(screen).toHavePathnameWithParams(`${pathname}?folderId=${travel.id}`);
  });

  it('allows scanning but not adding offline', async () => {
    await renderFolders({ url: TRAVEL_URL });
    setOnline(false);
    expect(screen.getByRole('button', { name: 'Scan to this folder' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Add invoices' })).toBeDisabled();
  });

  it('sends no request for a move into the current folder', async () => {
    const backend = await renderFolders({ url: TRAVEL_URL });
    await moveInvoice('Cab', 'Travel');
    expect(backend.getRequests(invoiceEndpoints.move)).toEqual([]);
  });
});

describe('the Undo toast', () => {
  it.each([
    ['disappears after eight seconds', false, 0],
    ['stays under a screen reader', true, 1],
  ])('%s', async (_description, hasScreenReader, expectedCount) => {
    await renderFolders({ url: TRAVEL_URL });
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(hasScreenReader);
    await moveInvoice('Cab', 'Unfiled');
    expect(screen.getByText('1 moved to Unfiled')).toBeOnTheScreen();
    await advanceTime(UNDO_DURATION_MS);
    expect(screen.queryAllByText('Undo')).toHaveLength(expectedCount);
  });
});
