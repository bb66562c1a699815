import { invoiceEndpoints } from '@shipiao/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SYNC_INTERVAL_MS } from '@/features/sync/sync-interval';
import { ApiError } from '@/services/api/api-error';

import { createInMemoryBackend } from '../fakes/in-memory-backend';
import { createFolder, createInvoice } from '../fakes/records';
import { enterText, pressControl } from './support/actions';
import { setOnline } from './support/network';
import { advanceTime, renderApp } from './support/render-app';

async function openReview(overrides = {}, otherInvoices = []) {
  const invoice = createInvoice({ status: 'draft', ...overrides });
  const folder = createFolder();
  const backend = createInMemoryBackend({
    invoices: [invoice, ...otherInvoices],
    folders: [folder],
  });
  const app = await renderApp({ backend, url: `/review/${invoice.id}` });
  const getUpdates = () => backend.getRequests(invoiceEndpoints.update).map(({ body }) => body);
  return { app, backend, invoice, folder, getUpdates };
}

function setKeyboardVisible(isVisible) {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible, height: 0 }));
}

afterEach(() => setKeyboardVisible(false));

describe('saving', () => {
  it('a clean draft is saved with one tap', async () => {
    const { getUpdates } = await openReview();

    await pressControl('Save');

    expect(getUpdates()).toEqual([{ status: 'saved', confirmedFields: [] }]);
    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  it('only edited fields are sent, normalized', async () => {
    const { getUpdates } = await openReview();

    await enterText('Total', '¥1,234.5');
    await enterText('Tax rate', '6');
    await pressControl('Save');

    expect(getUpdates()).toEqual([
      { status: 'saved', confirmedFields: [], totalAmount: 123_450, taxRate: 0.06 },
    ]);
  });

  it('every invalid field shows its rule and nothing is sent', async () => {
    const { getUpdates } = await openReview();

    await enterText('Invoice number', '1234567');
    await enterText('Tax', 'abc');
    await pressControl('Save');

    expect(screen.getByText('Invoice number must be 8 digits')).toBeOnTheScreen();
    expect(screen.getByText(/^Enter an amount/)).toBeOnTheScreen();
    expect(getUpdates()).toEqual([]);
  });

  it('an error on the total clears when the tax is corrected', async () => {
    await openReview({ amountExclTax: 10_000, taxAmount: 1_250 });
    await pressControl('Save');
    expect(screen.getByText(/must equal the total/)).toBeOnTheScreen();

    await enterText('Tax', '13');

    expect(screen.queryByText(/must equal the total/)).toBeNull();
  });

  it('typed input survives a failed save', async () => {
    const { backend, invoice } = await openReview();
    backend.rejectNextRequest(invoiceEndpoints.update, new ApiError('network_error'));
    await enterText('Seller', '上海云杉餐饮');

    await pressControl('Save');
    await pressControl('Save');

    expect(backend.getInvoice(invoice.id).sellerName).toBe('上海云杉餐饮');
  });

  it("another device's change updates only the fields that are not being edited", async () => {
    const { backend, invoice } = await openReview();
    await enterText('Total', '200');

    backend.updateInvoice(invoice.id, { totalAmount: 500, sellerName: '上海云杉餐饮' });
    await advanceTime(SYNC_INTERVAL_MS);

    expect(screen.getByLabelText('Total')).toHaveDisplayValue('200');
    expect(screen.getByLabelText('Seller')).toHaveDisplayValue('上海云杉餐饮');
  });

  it('edits to a red invoice are stored on its draft', async () => {
    const { getUpdates } = await openReview({ totalAmount: -11_300 });

    await enterText('Total', '-120');
    await pressControl('Save');

    expect(getUpdates()).toEqual([{ totalAmount: -12_000, confirmedFields: [] }]);
  });

  it('offline, Save and Verify are disabled with the reason', async () => {
    await openReview({ status: 'saved' });

    setOnline(false);
    expect(screen.getByRole('button', { name: 'Verify' })).toBeDisabled();
    await enterText('Total', '200');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });
});

describe('warnings', () => {
  const ocrConfidence = { invoiceNumber: 0.5, totalAmount: 0.84, invoiceCode: 0.85 };

  it('fields below the confidence threshold are highlighted', async () => {
    await openReview({ ocrConfidence });

    expect(screen.getByText('2 fields to check')).toBeOnTheScreen();
    expect(screen.getAllByHintText('Please check').map((input) => input.props.value)).toEqual([
      '113.00',
      '2048 1357',
    ]);
  });

  it('editing a field clears its warning', async () => {
    await openReview({ ocrConfidence });

    await enterText('Total', '118');

    expect(screen.getByText('1 field to check')).toBeOnTheScreen();
  });

  it('a confirmation is saved, and remaining warnings do not block saving', async () => {
    const { getUpdates } = await openReview({ ocrConfidence });

    await pressControl('Confirm Invoice number');
    await pressControl('Save');

    expect(getUpdates()).toEqual([{ status: 'saved', confirmedFields: ['invoiceNumber'] }]);
  });

  it('a wrong tax ID check character is highlighted and still saves', async () => {
    const { getUpdates } = await openReview();

    await enterText('Buyer tax ID', '91330106ma2aaaaa1o');
    expect(screen.getByText(/last character/)).toBeOnTheScreen();
    await pressControl('Save');

    expect(getUpdates()).toMatchObject([{ buyerTaxId: '91330106MA2AAAAA1O' }]);
  });

  it('Next above the keyboard focuses the highlighted fields in turn', async () => {
    const focusedLabels = [];
    TextInput.prototype.focus.mockImplementation(function () {
      focusedLabels.push(this.props['aria-label']);
    });
    setKeyboardVisible(true);
    await openReview({ ocrConfidence });

    await pressControl('Next');
    await pressControl('Next');
    await pressControl('Next');

    expect(focusedLabels).toEqual(['Total', 'Invoice number', 'Total']);
  });

  it('a duplicate links to its original', async () => {
    const original = createInvoice();
    const { app } = await openReview({ duplicateOfId: original.id }, [original]);

    await pressControl('View original');

    expect(app.getPathname()).toBe(`/review/${original.id}`);
  });
});

describe('fields', () => {
  it('the sum line follows the typed amounts', async () => {
    await openReview({ amountExclTax: 10_000, taxAmount: 1_300 });
    expect(screen.getByText('¥100.00 + ¥13.00 = ¥113.00')).toBeOnTheScreen();

    await enterText('Tax', '12.5');

    expect(screen.getByText('Off by ¥0.50')).toBeOnTheScreen();
  });

  it('a field that a type hides keeps its value', async () => {
    await openReview();

    await pressControl('Change type');
    await pressControl('Digital ordinary invoice', 'radio');
    expect(screen.queryByLabelText('Invoice code')).toBeNull();
    await pressControl('Change type');
    await pressControl('VAT special invoice', 'radio');

    expect(screen.getByLabelText('Invoice code')).toHaveDisplayValue('0110 0250 0104');
  });

  it("correcting a ticket's total also corrects a fare that was read from the same price", async () => {
    const { getUpdates } = await openReview({
      type: 'train',
      totalAmount: 10_000,
      fareAmount: 10_000,
    });

    await enterText('Total', '');
    await enterText('Total', '109');
    await pressControl('Save');

    expect(getUpdates()).toMatchObject([{ totalAmount: 10_900, fareAmount: 10_900 }]);
  });

  it('the collapsed Trip group marks an invoice as passenger transport', async () => {
    const { getUpdates } = await openReview();

    await pressControl('Trip');
    fireEvent(screen.getByLabelText('Passenger transport'), 'valueChange', true);
    await enterText('Passenger', '林知远');
    await pressControl('Save');

    expect(getUpdates()).toMatchObject([{ isPassengerTransport: true, passengerName: '林知远' }]);
  });
});

describe('actions', () => {
  it('opening a mailed invoice clears its New mark', async () => {
    const { getUpdates } = await openReview({ status: 'saved', isNew: true });

    expect(getUpdates()).toEqual([{ isNew: false }]);
  });

  it('closing with edits asks first', async () => {
    const { app, invoice } = await openReview();
    await enterText('Total', '200');

    await pressControl('Close');
    await pressControl('Keep');
    expect(app.getPathname()).toBe(`/review/${invoice.id}`);
    await pressControl('Close');
    await pressControl('Discard');

    expect(app.getPathname()).toBe('/invoices');
  });

  it('the Folder row moves the invoice', async () => {
    const { backend, invoice, folder } = await openReview();

    await pressControl('Folder, Unfiled');
    await pressControl(folder.name);

    expect(backend.getInvoice(invoice.id).folderId).toBe(folder.id);
  });

  it('a confirmed deletion closes the screen even with edits', async () => {
    const { backend } = await openReview();
    await enterText('Total', '200');

    await pressControl('More');
    await pressControl('Delete');
    await pressControl('Delete');

    expect(backend.getInvoices()).toEqual([]);
    expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
  });
});
