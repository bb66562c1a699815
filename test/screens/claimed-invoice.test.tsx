import { invoiceEndpoints, reimbursementEndpoints } from '@shipiao/domain';
import { screen } from '@testing-library/react-native';

import { createInMemoryBackend } from '../fakes/in-memory-backend';
import { createInvoice, createReimbursement } from '../fakes/records';
import { enterText, pressControl } from './support/actions';
import { setOnline } from './support/network';
import { renderApp } from './support/render-app';

async function renderClaimedInvoice(state, { url, ...overrides } = {}) {
  const reimbursement = createReimbursement({ state });
  const invoice = createInvoice({ reimbursementId: reimbursement.id, ...overrides });
  const backend = createInMemoryBackend({ invoices: [invoice] });
  backend.handle(reimbursementEndpoints.list, () => ({ reimbursements: [reimbursement] }));
  await renderApp({ backend, url: url ?? `/review/${invoice.id}` });
  return { countUpdates: () => backend.getRequests(invoiceEndpoints.update).length };
}

describe('an invoice in a generated reimbursement', () => {
  it('says that an edit resets the reimbursement', async () => {
    await renderClaimedInvoice('generated');

    expect(screen.getByText(/Shanghai trip.*returns it to Draft/)).toBeOnTheScreen();
  });

  it('names the reimbursement that its deletion resets', async () => {
    await renderClaimedInvoice('generated');

    await pressControl('More');
    await pressControl('Delete');

    expect(screen.getByText(/Shanghai trip” goes back to Draft/)).toBeOnTheScreen();
  });

  it('names the reimbursement when it is deleted from a selection', async () => {
    await renderClaimedInvoice('generated', { url: '/invoices' });
    await pressControl('Select');
    await pressControl('Select all');

    await pressControl('Delete');

    expect(screen.getByText(/Shanghai trip” goes back to Draft/)).toBeOnTheScreen();
  });
});

describe('an invoice in a submitted reimbursement', () => {
  it('saves a new total only after a confirmation', async () => {
    const { countUpdates } = await renderClaimedInvoice('submitted');
    await enterText('Total', '200');

    await pressControl('Save');
    expect(countUpdates()).toBe(0);

    await pressControl('Change claim');
    expect(countUpdates()).toBe(1);
  });

  it('saves a field that the PDF does not print without a confirmation', async () => {
    const { countUpdates } = await renderClaimedInvoice('submitted');
    await enterText('Buyer', '上海云杉科技');

    await pressControl('Save');

    expect(countUpdates()).toBe(1);
  });
});

describe('an invoice in a paid reimbursement', () => {
  it('locks only the fields that the PDF prints', async () => {
    await renderClaimedInvoice('paid');

    expect(screen.getByLabelText('Total')).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Issue date' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Change type' })).toBeNull();
    expect(screen.getByLabelText('Buyer')).toBeEnabled();
  });

  it('does not ask to check a locked field', async () => {
    await renderClaimedInvoice('paid', { ocrConfidence: { totalAmount: 0.5 } });

    expect(screen.queryByText('Please check')).toBeNull();
  });

  it('cannot be deleted', async () => {
    await renderClaimedInvoice('paid');

    await pressControl('More');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });
});

it('reimbursements are readable offline although their tab was never opened', async () => {
  await renderClaimedInvoice('draft', { url: '/settings' });
  setOnline(false);

  await pressControl('Claims', 'tab');

  expect(screen.getByText('Shanghai trip')).toBeOnTheScreen();
});
