import { expect, it } from '@jest/globals';
import { verificationEndpoints, verificationSummarySchema } from '@shipiao/domain';
import { screen } from '@testing-library/react-native';

import { SYNC_INTERVAL_MS } from '@/features/sync/sync-interval';
import { ApiError } from '@/services/api/api-error';

import { createInMemoryBackend } from '../fakes/in-memory-backend';
import { createInvoice } from '../fakes/records';
import { advanceTime, renderApp } from './support/render-app';

async function renderInvoice(invoiceOverrides, resultOverrides) {
  const invoice = createInvoice(invoiceOverrides);
  const backend = createInMemoryBackend({ invoices: [invoice] });
  backend.handle(verificationEndpoints.getResult, () => ({
    verifyStatus: invoice.verifyStatus,
    riskFlags: [],
    rawSummary: null,
    certificateFileKey: null,
    remainingCheckCount: 4,
    isSourceConfigured: true,
    isSellerChecked: true,
    isBuyerChecked: true,
    ...resultOverrides,
  }));
  await renderApp({ backend, url: `/review/${invoice.id}` });
  return { backend, invoice };
}

it('a mismatch shows the official value', async () => {
  const rawSummary = verificationSummarySchema.parse({ totalAmount: 987654 });
  await renderInvoice({ verifyStatus: 'mismatch' }, { rawSummary });
  expect(await screen.findByText('¥9,876.54')).toBeOnTheScreen();
});

it('"not found" on the day of issue explains that new invoices take a day', async () => {
  await renderInvoice({
    verifyStatus: 'not_found',
    issueDate: '2025-06-02',
    verifiedAt: '2025-06-01T17:00:00Z',
  });
  expect(await screen.findByText(/can take a day/)).toBeOnTheScreen();
});

it('a failure without a gateway says that verification is not set up', async () => {
  await renderInvoice({ verifyStatus: 'failed' }, { isSourceConfigured: false });
  expect(await screen.findByText(/not set up/)).toBeOnTheScreen();
});

it('an unchecked invoice names its missing input', async () => {
  await renderInvoice({ verifyStatus: 'unchecked', checkCodeLast6: null });
  expect(await screen.findByText(/fill in and save: Check code/)).toBeOnTheScreen();
});

it('a genuine invoice suggests a buyer profile when there is none', async () => {
  await renderInvoice({ verifyStatus: 'genuine' }, { isBuyerChecked: false });
  expect(await screen.findByText(/Add a buyer profile/)).toBeOnTheScreen();
});

it('a genuine invoice says that the seller was not checked when there is no list', async () => {
  await renderInvoice({ verifyStatus: 'genuine' }, { isSellerChecked: false });
  expect(await screen.findByText('Dishonest seller list: not checked')).toBeOnTheScreen();
});

it('a genuine result clears the warnings of the fields that it confirms', async () => {
  await renderInvoice(
    {
      verifyStatus: 'genuine',
      ocrConfidence: { invoiceNumber: 0.5, totalAmount: 0.5, sellerName: 0.5 },
    },
    { rawSummary: verificationSummarySchema.parse({ totalAmount: 11_300, sellerName: null }) },
  );
  expect(await screen.findByText('1 field to check')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm Seller' })).toBeOnTheScreen();
});

it('the certificate stays available after a change that does not affect verification', async () => {
  const { backend, invoice } = await renderInvoice(
    { verifyStatus: 'genuine' },
    { certificateFileKey: 'certificate-key' },
  );
  backend.handle(verificationEndpoints.getResult, () => {
    throw new ApiError('network_error');
  });

  backend.updateInvoice(invoice.id, { updatedAt: '2026-04-01T00:00:00.000Z' });
  await advanceTime(SYNC_INTERVAL_MS);

  expect(screen.getByRole('button', { name: 'View certificate' })).toBeOnTheScreen();
});
