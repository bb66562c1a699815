import { randomUUID } from 'node:crypto';

import {
  exportEndpoints,
  printEndpoints,
  reimbursementEndpoints,
  type Reimbursement,
} from '@shipiao/domain';
import { screen } from '@testing-library/react-native';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { ApiError } from '@/services/api/api-error';

import { createInMemoryBackend } from '../fakes/in-memory-backend';
import { createFolder, createInvoice, createReimbursement } from '../fakes/records';
import { enterText, pressControl } from './support/actions';
import { setOnline } from './support/network';
import { renderApp } from './support/render-app';

const PDF_FILE = { key: 'pdf-key', fileName: '合并打印.pdf' };
const ZIP_FILE = { key: 'zip-key', fileName: '发票原件.zip' };

/** The backend holds at most one reimbursement, and merges each write into it. */
function createBackend(
  data: Parameters<typeof createInMemoryBackend>[0] = {},
  initial?: Reimbursement,
) {
  const backend = createInMemoryBackend(data);
  let current = initial;
  const storeChanges = (changes: Partial<Reimbursement>) =>
    (current = createReimbursement({ ...current, ...changes }));
  backend.handle(reimbursementEndpoints.list, () => ({ reimbursements: current ? [current] : [] }));
  backend.handle(reimbursementEndpoints.create, ({ body }) => storeChanges(body));
  backend.handle(reimbursementEndpoints.update, ({ body }) => storeChanges(body));
  backend.handle(reimbursementEndpoints.generate, () =>
    storeChanges({ state: 'generated', pdfFileKey: PDF_FILE.key }),
  );
  backend.handle(reimbursementEndpoints.delete, () => (current = undefined));
  backend.handle(printEndpoints.create, () => PDF_FILE);
  backend.handle(printEndpoints.countPages, () => ({ ...PDF_FILE, pageCount: 2 }));
  backend.handle(exportEndpoints.create, () => ZIP_FILE);
  backend.handle(exportEndpoints.getCapabilities, () => ({ canSendEmail: true }));
  return backend;
}

describe('reimbursement list', () => {
  test('the state filter hides reimbursements in other states', async () => {
    await renderApp({ backend: createBackend({}, createReimbursement()), url: '/reimbursements' });
    expect(screen.getByText('Shanghai trip')).toBeOnTheScreen();

    await pressControl('Paid', 'radio');

    expect(screen.getByText('No claims in this state')).toBeOnTheScreen();
  });

  test('a failed load offers Retry', async () => {
    const backend = createBackend();
    backend.rejectNextRequest(reimbursementEndpoints.list, new ApiError('internal_error'));
    await renderApp({ backend, url: '/reimbursements' });

    await pressControl('Retry');

    expect(await screen.findByText('No claims yet')).toBeOnTheScreen();
  });
});

describe('new reimbursement', () => {
  async function openInvoicePicker() {
    const invoices = [createInvoice(), createInvoice({ duplicateOfId: randomUUID() })];
    const backend = createBackend({ invoices });
    await renderApp({ backend, url: '/new-reimbursement' });
    await enterText('Title', ' Shanghai trip ');
    await enterText('Purpose', 'Client visit');
    await pressControl('Choose invoices');
    await pressControl('Select all');
    return { backend, invoices };
  }

  test('title and purpose are required', async () => {
    await renderApp({ backend: createBackend(), url: '/new-reimbursement' });

    await pressControl('Choose invoices');

    expect(await screen.findAllByText('This field is required')).toHaveLength(2);
  });

  test('Select all skips an invoice that cannot join, whose row says why', async () => {
    const { backend, invoices } = await openInvoicePicker();
    expect(screen.getByText('Duplicate of another invoice')).toBeOnTheScreen();

    await pressControl('Create claim');

    expect(backend.getRequests(reimbursementEndpoints.create)).toMatchObject([
      { body: { title: 'Shanghai trip', department: null, invoiceIds: [invoices[0].id] } },
    ]);
  });

  test('a rejected request is explained and keeps the typed input', async () => {
    const { backend } = await openInvoicePicker();
    backend.rejectNextRequest(
      reimbursementEndpoints.create,
      new ApiError('invoice_already_claimed'),
    );

    await pressControl('Create claim');
    expect(await screen.findByText(/already in another claim/)).toBeOnTheScreen();

    await pressControl('Back');
    expect(screen.getByDisplayValue('Client visit')).toBeOnTheScreen();
  });
});

describe('reimbursement detail', () => {
  async function openReimbursement(overrides?: Partial<Reimbursement>) {
    const reimbursement = createReimbursement(overrides);
    const member = createInvoice({ reimbursementId: reimbursement.id, sellerName: 'Member' });
    const other = createInvoice({ sellerName: 'Other' });
    const backend = createBackend({ invoices: [member, other] }, reimbursement);
    await renderApp({ backend, url: `/reimbursements/${reimbursement.id}` });
    const getUpdates = () =>
      backend.getRequests(reimbursementEndpoints.update).map(({ body }) => body);
    return { member, other, getUpdates };
  }

  test('Generate PDF opens the preview, which prints the file', async () => {
    await openReimbursement();

    await pressControl('Generate PDF');
    await pressControl('Print');

    expect(Print.printAsync).toHaveBeenCalledWith({ uri: expect.stringContaining(PDF_FILE.key) });
  });

  test('Mark paid sends nothing if its confirmation is canceled', async () => {
    const { getUpdates } = await openReimbursement({ state: 'submitted' });

    await pressControl('Mark paid');
    await pressControl('Cancel');

    expect(getUpdates()).toEqual([]);
  });

  test('a paid reimbursement has no edit controls', async () => {
    await openReimbursement({ state: 'paid' });

    expect(screen.getByText(/paid and can no longer be changed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /More|Add or remove|Mark|Generate/ })).toBeNull();
  });

  test('changing the invoices of a submitted reimbursement asks, then sends the differences', async () => {
    const { member, other, getUpdates } = await openReimbursement({ state: 'submitted' });

    await pressControl('Add or remove invoices');
    await pressControl(/Member/, 'checkbox');
    await pressControl(/Other/, 'checkbox');
    await pressControl('Save');
    await pressControl('Change claim');

    expect(getUpdates()).toEqual([{ addedInvoiceIds: [other.id], removedInvoiceIds: [member.id] }]);
  });

  test('edited details show after saving', async () => {
    await openReimbursement();

    await pressControl('More');
    await pressControl('Edit details');
    await enterText('Department (optional)', 'Sales');
    await pressControl('Save');

    expect(await screen.findByText('Sales · Client visit')).toBeOnTheScreen();
  });

  test('deleting returns to the list without the reimbursement', async () => {
    await openReimbursement();

    await pressControl('More');
    await pressControl('Delete claim');
    await pressControl('Delete claim');

    expect(await screen.findByText('No claims yet')).toBeOnTheScreen();
  });

  test('offline, it stays readable and its next step is disabled', async () => {
    await openReimbursement();

    setOnline(false);

    expect(screen.getByText('Client visit')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeDisabled();
  });
});

describe('export', () => {
  test('a folder’s invoices go to the share sheet under the server’s file name', async () => {
    const folder = createFolder({ name: 'Travel' });
    const invoices = [createInvoice({ folderId: folder.id }), createInvoice()];
    const backend = createBackend({ invoices, folders: [folder] });
    await renderApp({ backend, url: '/export' });

    await pressControl('All invoices');
    await pressControl('Travel');
    await pressControl('Export');

    expect(backend.getRequests(exportEndpoints.create)).toEqual([
      { body: { content: 'originals', invoiceIds: [invoices[0].id] } },
    ]);
    expect(Sharing.shareAsync).toHaveBeenCalledWith(
      expect.any(String),
      expect.objectContaining({ dialogTitle: ZIP_FILE.fileName }),
    );
  });

  test('folders are offered in the order of their names', async () => {
    const folders = ['Trip B', 'Trip A'].map((name) => createFolder({ name }));
    await renderApp({
      backend: createBackend({ invoices: [createInvoice()], folders }),
      url: '/export',
    });

    await pressControl('All invoices');

    expect(screen.getAllByText(/^Trip/)[0]).toHaveTextContent('Trip A');
  });

  test('the summary opens the reasons for exclusions', async () => {
    const invoices = [
      createInvoice({ type: 'vat_special', verifyStatus: 'genuine' }),
      createInvoice({ type: 'vat_special' }),
    ];
    await renderApp({ backend: createBackend({ invoices }), url: '/export?content=vat_deduction' });
    expect(screen.getByText('1 included, 1 excluded')).toBeOnTheScreen();

    await pressControl('See why');

    expect(await screen.findByText('Not verified as genuine · 1')).toBeOnTheScreen();
  });

  test('offline, Export is disabled', async () => {
    await renderApp({ backend: createBackend({ invoices: [createInvoice()] }), url: '/export' });

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });

  test('an e-mail that is too large is explained and keeps the address', async () => {
    const backend = createBackend({ invoices: [createInvoice()] });
    backend.rejectNextRequest(exportEndpoints.sendEmail, new ApiError('attachment_too_large'));
    await renderApp({ backend, url: '/export' });

    await pressControl('E-mail');
    await enterText('E-mail address', 'lin@example.com');
    await pressControl('Send');

    expect(await screen.findByText(/15 MB e-mail limit/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('lin@example.com')).toBeOnTheScreen();
  });
});

test('more than 50 invoices are printed as several jobs', async () => {
  const reimbursement = createReimbursement();
  const invoices = Array.from({ length: 52 }, () =>
    createInvoice({ reimbursementId: reimbursement.id }),
  );
  const backend = createBackend({ invoices }, reimbursement);
  await renderApp({ backend, url: `/reimbursements/${reimbursement.id}` });

  await pressControl('Print invoices');
  await pressControl('51–52', 'radio');

  const jobSizes = backend
    .getRequests(printEndpoints.create)
    .map(({ body }) => body.invoiceIds.length);
  expect(jobSizes).toEqual([50, 2]);
});
