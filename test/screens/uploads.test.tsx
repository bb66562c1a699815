import { invoiceEndpoints, MAX_UPLOAD_BYTES } from '@shipiao/domain';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';

import { ApiError } from '@/services/api/api-error';

import { createInMemoryBackend } from '../fakes/in-memory-backend';
import { createFolder, createInvoice, createUser } from '../fakes/records';
import { pressControl } from './support/actions';
import { createDeviceFile } from './support/device-files';
import { setOnline } from './support/network';
import { advanceTime, renderApp } from './support/render-app';

const SHARE_URL = 'shipiao://expo-sharing';

let backend;

beforeEach(() => {
  backend = createInMemoryBackend();
});

function stubSharedPdf() {
  const contentUri = createDeviceFile('电子发票.pdf');
  getResolvedSharedPayloadsAsync.mockResolvedValueOnce([
    { contentUri, originalName: '电子发票.pdf', contentMimeType: 'application/pdf' },
  ]);
  clearSharedPayloads.mockImplementationOnce(() => new File(contentUri).delete());
}

async function importFiles(...assets) {
  getDocumentAsync.mockResolvedValueOnce({ assets });
  const app = await renderApp({ backend, url: '/import' });
  await pressControl('Choose files');
  return app;
}

function createAsset(name = 'invoice.ofd', content = name) {
  return { name, uri: createDeviceFile(name, content) };
}

function getRecognitionBodies() {
  return backend.getRequests(invoiceEndpoints.recognize).map(({ body }) => body);
}

describe('batch review', () => {
  it('steps through the invoices of one file and reports the result', async () => {
    backend.handle(invoiceEndpoints.recognize, () => ({
      invoices: [1, 2, 3].map(() => backend.putInvoice(createInvoice({ status: 'draft' }))),
    }));
    await importFiles(createAsset('invoices.zip'));

    await pressControl('Save & next');
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
    await pressControl('Skip');
    await pressControl('Save & finish');

    expect(await screen.findByText('2 saved, 1 left as a draft')).toBeOnTheScreen();
  });

  it('a red invoice is not reported as a draft that is left to review', async () => {
    backend.handle(invoiceEndpoints.recognize, () => ({
      invoices: [11_300, -11_300].map((totalAmount) =>
        backend.putInvoice(createInvoice({ status: 'draft', totalAmount })),
      ),
    }));
    await importFiles(createAsset('invoices.zip'));

    await pressControl('Save & next');
    await pressControl('Save & finish');

    expect(await screen.findByText('2 saved')).toBeOnTheScreen();
  });

  it("the next step's preview is downloaded in advance", async () => {
    await importFiles(createAsset(), createAsset());
    backend.isReachable = false;
    setOnline(false);

    await pressControl('Skip');

    // The footer has this note. A preview that is not cached would show it too.
    expect(screen.getAllByText('Needs a connection')).toHaveLength(1);
  });

  it('the chosen folder carries forward', async () => {
    const folder = backend.putFolder(createFolder());
    await importFiles(createAsset(), createAsset());

    await pressControl('Folder, Unfiled');
    await pressControl(folder.name);
    await pressControl('Save & next');
    await pressControl('Save & finish');

    expect(backend.getInvoices().map((invoice) => invoice.folderId)).toEqual([
      folder.id,
      folder.id,
    ]);
  });
});

describe('incoming shares', () => {
  it('acceptance 7: a shared PDF opens as a draft with a previewable original', async () => {
    const draft = createInvoice({ status: 'draft', originalFormat: 'pdf', originalFileKey: 'key' });
    backend.handle(invoiceEndpoints.recognize, () => ({ invoices: [backend.putInvoice(draft)] }));
    stubSharedPdf();

    await renderApp({ backend, launchUrl: SHARE_URL });

    expect(getRecognitionBodies()).toMatchObject([{ source: 'share' }]);
    expect(screen.getByLabelText('Total')).toHaveDisplayValue('113.00');
    await pressControl('Open the PDF original');
    expect((await screen.findByLabelText('Original')).props.source.uri).toMatch(/^file:.*\.pdf$/);
  });

  it('acceptance 7: a file shared again is rejected and leads to the first import', async () => {
    const { id: invoiceId } = backend.putInvoice(createInvoice());
    backend.rejectNextRequest(
      invoiceEndpoints.recognize,
      new ApiError('duplicate_file', { invoiceId }),
    );
    stubSharedPdf();
    const app = await renderApp({ backend, launchUrl: SHARE_URL });
    expect(screen.getByText('Already imported')).toBeOnTheScreen();

    await pressControl('View');

    expect(app.getPathname()).toBe(`/review/${invoiceId}`);
    await pressControl('Close');
    expect(app.getPathname()).toBe('/invoices');
    expect(screen.queryByText('Already imported')).toBeNull();
  });

  it('a file opened with the app is uploaded under its name', async () => {
    await renderApp({ backend, launchUrl: createDeviceFile('车票 1.ofd') });

    expect(backend.uploadedFiles).toMatchObject([{ name: '车票 1.ofd' }]);
  });

  it('a shared link is explained and never requested', async () => {
    getSharedPayloads.mockReturnValueOnce([{ shareType: 'url', value: 'https://example.com' }]);

    await renderApp({ backend, launchUrl: SHARE_URL });

    expect(await screen.findByText(/^No file was shared/)).toBeOnTheScreen();
    expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
  });

  it('a file shared while signed out is imported after sign-in', async () => {
    stubSharedPdf();
    await renderApp({ backend, launchUrl: SHARE_URL, isSignedIn: false });
    expect(screen.getByText(/1 shared file will be imported/)).toBeOnTheScreen();

    await pressControl('Sign in with Apple');
    await advanceTime(100);

    expect(backend.getInvoices()).toMatchObject([{ source: 'share' }]);
  });
});

describe('upload queue', () => {
  it('a photo taken offline waits and is sent after reconnecting', async () => {
    await renderApp({ backend, url: '/capture' });
    setOnline(false);

    await pressControl('Take photo');
    expect(await screen.findByText('Waiting for network')).toBeOnTheScreen();
    expect(backend.uploadedFiles).toEqual([]);
    setOnline(true);

    expect(await screen.findByText('¥113.00')).toBeOnTheScreen();
  });

  it('a HEIC photo is converted to JPEG and a PNG is sent unchanged', async () => {
    await importFiles(
      { ...createAsset('receipt.heic'), mimeType: 'image/heic' },
      { ...createAsset('screenshot.png'), mimeType: 'image/png' },
    );

    expect(backend.uploadedFiles).toMatchObject([
      { name: 'receipt.jpg' },
      { name: 'screenshot.png' },
    ]);
  });

  it('no copy of a file stays on the device after it is recognized', async () => {
    const asset = createAsset();

    await importFiles(asset);

    expect(new File(asset.uri).exists).toBe(false);
    expect(new File(backend.uploadedFiles[0].uri).exists).toBe(false);
  });

  it('an oversized file fails alone, without being uploaded', async () => {
    await importFiles(createAsset('scan.pdf', new Uint8Array(MAX_UPLOAD_BYTES + 1)), createAsset());

    expect(screen.getByText(/20 MB/)).toBeOnTheScreen();
    expect(backend.uploadedFiles).toMatchObject([{ name: 'invoice.ofd' }]);
  });

  it('a file that is no invoice can be added anyway', async () => {
    backend.rejectNextRequest(invoiceEndpoints.recognize, new ApiError('no_invoice'));
    await importFiles(createAsset());

    await pressControl('Add anyway');

    expect(getRecognitionBodies().at(-1)).toMatchObject({
      fileKey: 'upload-1',
      allowUnrecognized: true,
    });
  });

  it('a busy server is not asked again before Retry-After', async () => {
    backend.rejectNextRequest(
      invoiceEndpoints.recognize,
      new ApiError('server_busy', { retryAfterMs: 8_000 }),
    );
    await importFiles(createAsset());

    await advanceTime(7_000);
    expect(getRecognitionBodies()).toHaveLength(1);
    await advanceTime(1_000);

    expect(backend.getInvoices()).toHaveLength(1);
  });

  it('a file whose upload expired on the server is sent again', async () => {
    backend.rejectNextRequest(invoiceEndpoints.recognize, new ApiError('internal_error'));
    await importFiles(createAsset());
    backend.rejectNextRequest(invoiceEndpoints.recognize, new ApiError('not_found'));

    await pressControl('Retry');

    expect(backend.getInvoices()).toMatchObject([{ imageFileKey: 'upload-2' }]);
  });

  it('a file that could not be stored can be retried', async () => {
    jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('No space left on device'));
    await importFiles(createAsset());

    await pressControl('Retry');

    expect(backend.getInvoices()).toHaveLength(1);
  });

  it('signing out warns before it deletes an unsent item', async () => {
    backend.isReachable = false;
    (await importFiles(createAsset())).unmount();
    await renderApp({ backend, url: '/settings' });

    await pressControl('Sign out');
    expect(screen.getByText(/^1 photo or file has not been uploaded/)).toBeOnTheScreen();
    await pressControl('Sign out');

    backend.isReachable = true;
    await pressControl('Sign in with Apple');
    expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
  });

  it('after an expired session, an item is sent for its own user only', async () => {
    backend.rejectNextRequest(invoiceEndpoints.recognize, new ApiError('unauthorized'));
    (await importFiles(createAsset())).unmount();
    const otherBackend = createInMemoryBackend({ user: createUser({ id: 'other-user' }) });

    (await renderApp({ backend: otherBackend })).unmount();
    await renderApp({ backend });

    expect(otherBackend.getInvoices()).toEqual([]);
    expect(backend.getInvoices()).toHaveLength(1);
  });
});
