import { invoiceEndpoints } from '@shipiao/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { SYNC_INTERVAL_MS } from '@/features/sync/sync-interval';
import { ApiError } from '@/services/api/api-error';
import { usePreferencesStore } from '@/stores/preferences-store';

import { createInMemoryBackend } from '../fakes/in-memory-backend';
import { createFolder, createInvoice } from '../fakes/records';
import { pressControl } from './support/actions';
import { getInvoiceTitles } from './support/list-queries';
import { setOnline } from './support/network';
import { advanceTime, renderApp } from './support/render-app';

const travel = createFolder({ name: 'Travel' });
const hotel = createInvoice({
  sellerName: 'Hotel',
  totalAmount: 120_000,
  verifyStatus: 'genuine',
  folderId: travel.id,
});
const shop = createInvoice({
  sellerName: 'Shop',
  totalAmount: 8600,
  reimbursementId: 'reimbursement-id',
});
const train = createInvoice({
  type: 'train',
  sellerName: null,
  origin: '北京南',
  destination: '天津',
  issueDate: '2026-02-03',
});

async function renderInvoices(invoices = [hotel, shop, train]) {
  const backend = createInMemoryBackend({ invoices, folders: [travel] });
  const app = await renderApp({ backend });
  return { backend, app };
}

async function selectMarch() {
  await pressControl('Select');
  await pressControl('Select March 2026', 'checkbox');
}

describe('the invoice list', () => {
  it('offers only Scan and Import when there are no invoices', async () => {
    await renderInvoices([]);
    expect(screen.getByRole('button', { name: 'Scan' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Import' })).toBeVisible();
    expect(screen.queryByPlaceholderText('Number or seller')).toBeNull();
  });

  it('describes a row and its marks as one sentence', async () => {
    await renderInvoices([{ ...hotel, isNew: true, riskFlags: ['buyer_taxid_mismatch'] }]);
    const name = 'Hotel, ¥1,200.00, 12 Mar, VAT ordinary invoice, Genuine, New, Tax ID differs';
    expect(screen.getByRole('button', { name })).toBeVisible();
  });

  it('excludes a duplicate from the month total and says so', async () => {
    await renderInvoices([hotel, shop, createInvoice({ duplicateOfId: hotel.id })]);
    expect(screen.getAllByText('2 · ¥1,286.00')[0]).toBeVisible();
    expect(screen.getAllByText('Total leaves out 1 duplicate')[0]).toBeVisible();
  });

  it('formats dates and types in Chinese', async () => {
    usePreferencesStore.setState({ language: 'zh' });
    await renderInvoices([hotel]);
    expect(screen.getAllByText('2026年3月')[0]).toBeVisible();
    expect(screen.getByText('3月12日 · 普票')).toBeVisible();
  });

  it('keeps its rows under an error banner when a sync fails', async () => {
    const { backend } = await renderInvoices([hotel]);
    backend.rejectNextRequest(invoiceEndpoints.listChanges, new ApiError('internal_error'));
    await advanceTime(SYNC_INTERVAL_MS);
    expect(screen.getByText('The server ran into a problem. Try again.')).toBeVisible();
    expect(getInvoiceTitles()).toEqual(['Hotel']);
  });

  it('loads on Retry after the first sync fails', async () => {
    const backend = createInMemoryBackend({ invoices: [hotel] });
    backend.rejectNextRequest(invoiceEndpoints.listChanges, new ApiError('internal_error'));
    await renderApp({ backend });
    await pressControl('Retry');
    expect(getInvoiceTitles()).toEqual(['Hotel']);
  });

  it('shows skeletons during a slow first sync', async () => {
    const backend = createInMemoryBackend();
    backend.handle(invoiceEndpoints.listChanges, () => new Promise(() => {}));
    await renderApp({ backend });
    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });
});

describe('filters', () => {
  it.each([
    ['Folder', 'Travel', 'checkbox', 'Hotel'],
    ['Type', 'Train', 'checkbox', '北京南 → 天津'],
    ['Status', 'Genuine', 'checkbox', 'Hotel'],
    ['Reimbursed', 'Yes', 'radio', 'Shop'],
    ['Date', 'Last month', 'checkbox', '北京南 → 天津'],
  ])('filters by %s', async (group, option, role, expectedTitle) => {
    await renderInvoices();
    jest.setSystemTime(new Date('2026-03-20'));
    await pressControl(group);
    await pressControl(option, role);
    await pressControl('Show 1 invoice');
    expect(getInvoiceTitles()).toEqual([expectedTitle]);
  });

  it('takes a custom start date from the platform calendar', async () => {
    await renderInvoices();
    await pressControl('Date');
    await pressControl('Custom', 'checkbox');
    await pressControl('Start date');
    fireEvent(
      screen.UNSAFE_getByProps({ display: 'inline' }),
      'valueChange',
      {},
      new Date(2026, 2, 12),
    );
    await pressControl('Done');
    await pressControl('Show 2 invoices');
    expect(screen.getByRole('button', { name: 'From 12 Mar 2026' })).toBeVisible();
  });

  it('drops a folder from the filter when another device deletes it', async () => {
    const { backend } = await renderInvoices([hotel, shop]);
    await pressControl('Folder');
    await pressControl('Travel', 'checkbox');
    await pressControl('Close');
    backend.folders.delete(travel.id);
    backend.updateInvoice(hotel.id, { folderId: null });
    await advanceTime(SYNC_INTERVAL_MS);
    expect(getInvoiceTitles()).toEqual(['Hotel', 'Shop']);
  });
});

describe('selection', () => {
  it('starts with a long press and replaces the tab bar', async () => {
    await renderInvoices();
    fireEvent(screen.getByLabelText(/^Hotel/), 'longPress');
    expect(screen.getByText('1 selected · ¥1,200.00')).toBeVisible();
    expect(screen.queryByRole('tab', { name: 'Folders' })).toBeNull();
  });

  it('restores the tab bar on Cancel', async () => {
    await renderInvoices();
    await selectMarch();
    await pressControl('Cancel');
    expect(screen.getByRole('tab', { name: 'Folders' })).toBeVisible();
  });

  it('limits Select all to the search results', async () => {
    await renderInvoices();
    fireEvent.changeText(screen.getByPlaceholderText('Number or seller'), 'shop');
    await pressControl('Select');
    await pressControl('Select all');
    expect(screen.getByText('1 selected · ¥86.00')).toBeVisible();
  });

  it.each([
    ['Print', '/print'],
    ['Export', '/export'],
    ['Claim', '/new-reimbursement'],
  ])('opens %s for the selected invoices', async (action, expectedPathname) => {
    const { app } = await renderInvoices([hotel]);
    await selectMarch();
    await pressControl(action);
    expect(app.getPathname()).toBe(expectedPathname);
  });

  it('deletes nothing when the confirmation is canceled', async () => {
    const { backend } = await renderInvoices();
    await selectMarch();
    await pressControl('Delete');
    expect(screen.getByText('Delete 2 invoices?')).toBeOnTheScreen();
    await pressControl('Cancel');
    expect(backend.getInvoices()).toHaveLength(3);
  });

  it('restores the rows and gives the reason when a deletion is refused', async () => {
    const { backend } = await renderInvoices([hotel, shop]);
    backend.rejectNextRequest(invoiceEndpoints.deleteMany, new ApiError('reimbursement_paid'));
    await selectMarch();
    await pressControl('Delete');
    await pressControl('Delete');
    expect(screen.getByText(/^Nothing was deleted\. A paid claim/)).toBeOnTheScreen();
    expect(getInvoiceTitles()).toEqual(['Hotel', 'Shop']);
  });

  it('disables its actions offline and says why', async () => {
    await renderInvoices();
    await selectMarch();
    setOnline(false);
    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
    expect(screen.getByText('Needs a connection')).toBeVisible();
  });
});
