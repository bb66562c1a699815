import { describe, expect, it } from '@jest/globals';
import {
  accountEndpoints,
  buyerProfileEndpoints,
  inboxEndpoints,
  invoiceEndpoints,
} from '@shipiao/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { pressControl } from './support/actions';
import { createInMemoryBackend } from '../fakes/in-memory-backend';
import { createInvoice } from '../fakes/records';
import { renderApp } from './support/render-app';

async function renderSettings({ url = '/settings', messages = [] } = {}) {
  const backend = createInMemoryBackend();
  backend.handle(buyerProfileEndpoints.list, () => ({ buyerProfiles: [] }));
  backend.handle(inboxEndpoints.listMessages, () => ({ messages }));
  await renderApp({ backend, url });
  return backend;
}

it('Copy puts the mailbox address on the clipboard', async () => {
  const backend = await renderSettings();
  await pressControl('Copy');
  expect(setStringAsync).toHaveBeenCalledWith(backend.user.inboxAddress);
});

it('choosing Chinese translates the screen', async () => {
  await renderSettings();
  await pressControl(/^Language/);
  await pressControl('简体中文');
  expect(screen.getByText('收票邮箱')).toBeOnTheScreen();
});

describe('account', () => {
  it('signing out ends the session on the server', async () => {
    const backend = await renderSettings();
    await pressControl('Sign out');
    await pressControl('Sign out');
    expect(backend.getRequests(accountEndpoints.signOut)).toHaveLength(1);
  });

  it('a confirmed deletion calls the server and returns to Sign-in', async () => {
    const backend = await renderSettings();
    await pressControl('Delete account');
    await pressControl('Delete account');
    expect(backend.getRequests(accountEndpoints.delete)).toHaveLength(1);
    expect(screen.getByText('Sign in with Apple')).toBeOnTheScreen();
  });
});

describe('buyer profile form', () => {
  async function submitProfile(taxId) {
    await pressControl(/^Add buyer profile/);
    fireEvent.changeText(screen.getByLabelText('Buyer title'), '示例科技有限公司');
    fireEvent.changeText(screen.getByLabelText('Tax ID'), taxId);
    await pressControl('Save');
  }

  it('shows the rule for a tax ID of the wrong length', async () => {
    await renderSettings();
    await submitProfile('1234');
    expect(screen.getByText(/15, 18 or 20/)).toBeOnTheScreen();
  });

  it('keeps the input when the server rejects the request', async () => {
    await renderSettings();
    await submitProfile('330000000000002');
    expect(screen.getByLabelText('Tax ID')).toHaveDisplayValue('330000000000002');
  });
});

it('Add anyway creates a draft from a mailed file that was not recognized', async () => {
  const message = {
    id: 'message-1',
    receivedAt: '2025-06-01T02:00:00Z',
    fromDomain: 'hotel.example',
    invoiceCount: 0,
    result: 'no_invoice',
    skippedParts: [{ fileName: 'bill.pdf', errorCode: 'no_invoice', fileKey: 'file-1' }],
  };
  const backend = await renderSettings({ url: '/settings/mail', messages: [message] });
  backend.handle(invoiceEndpoints.recognize, () => ({ invoices: [createInvoice()] }));

  await pressControl('Add anyway');

  expect(backend.getRequests(invoiceEndpoints.recognize)).toMatchObject([
    { body: { fileKey: 'file-1', allowUnrecognized: true } },
  ]);
});
