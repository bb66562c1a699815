import { MAX_CAPTURE_BATCH_SIZE } from '@shipiao/domain';
import { screen } from '@testing-library/react-native';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

import { createInMemoryBackend } from '../fakes/in-memory-backend';
import { createFolder, createInvoice } from '../fakes/records';
import { pressControl } from './support/actions';
import { createDeviceFile } from './support/device-files';
import { setCameraState } from './support/fake-camera';
import { renderApp } from './support/render-app';

let backend;

beforeEach(() => {
  backend = createInMemoryBackend();
});

function createPickerResult(photoCount) {
  return {
    assets: Array.from({ length: photoCount }, () => ({ uri: createDeviceFile('photo.heic') })),
  };
}

async function chooseGalleryPhotos(photoCount) {
  launchImageLibraryAsync.mockResolvedValueOnce(createPickerResult(photoCount));
  await pressControl('Choose from gallery');
}

it('a photo is recognized into the target folder and opens in Review', async () => {
  const folder = backend.putFolder(createFolder());
  await renderApp({ backend, url: `/capture?folderId=${folder.id}` });

  await pressControl('Take photo');

  expect(await screen.findByLabelText('Invoice number')).toHaveDisplayValue('2048 1357');
  expect(backend.getInvoices()).toMatchObject([{ source: 'camera', folderId: folder.id }]);
});

it('a full batch disables the shutter and says why', async () => {
  await renderApp({ backend, url: '/capture' });
  await pressControl('Batch', 'radio');

  await chooseGalleryPhotos(MAX_CAPTURE_BATCH_SIZE + 1);

  expect(screen.getByText('20 / 20')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  expect(screen.getByText(/Tap Done/)).toBeOnTheScreen();
});

it('a retake replaces the photo at its position', async () => {
  await renderApp({ backend, url: '/capture' });
  await pressControl('Batch', 'radio');
  await chooseGalleryPhotos(2);

  await pressControl('Photo 1');
  await pressControl('Retake');
  await pressControl('Take photo');
  await pressControl('Done');

  expect(backend.getInvoices()).toMatchObject([{ source: 'camera' }, { source: 'gallery' }]);
});

it('closing with photos in the tray asks first', async () => {
  await renderApp({ backend, url: '/capture' });
  await pressControl('Batch', 'radio');
  await pressControl('Take photo');

  await pressControl('Close');

  expect(screen.getByText('Discard 1 photo?')).toBeOnTheScreen();
});

it('photos discarded from the tray are not uploaded', async () => {
  await renderApp({ backend, url: '/capture' });
  await pressControl('Batch', 'radio');
  await pressControl('Take photo');

  await pressControl('Close');
  await pressControl('Discard');

  expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
  expect(backend.getInvoices()).toEqual([]);
});

it('a denied camera links to Settings', async () => {
  setCameraState('denied');
  await renderApp({ backend, url: '/capture' });

  await pressControl('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('a camera that fails to start falls back to the system camera', async () => {
  setCameraState('broken');
  launchCameraAsync.mockResolvedValueOnce(createPickerResult(1));
  await renderApp({ backend, url: '/capture' });

  await pressControl('Use the system camera');

  expect(backend.getInvoices()).toMatchObject([{ source: 'camera' }]);
});

it('retaking a photo from which nothing was read deletes its draft', async () => {
  const emptyFields = {
    invoiceCode: null,
    invoiceNumber: null,
    issueDate: null,
    totalAmount: null,
  };
  const draft = backend.putInvoice(createInvoice({ status: 'draft', ...emptyFields }));
  const app = await renderApp({ backend, url: `/review/${draft.id}` });

  await pressControl('Retake');

  expect(backend.getInvoices()).toEqual([]);
  expect(app.getPathname()).toBe('/capture');
});
