import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Localization from 'expo-localization';
import { ScrollView, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { getDecimalKeyboardType } from '@/components/keyboard-types';

import { createInMemoryBackend } from '../fakes/in-memory-backend';
import { createInvoice } from '../fakes/records';
import { NetworkStateType, setNetworkState } from './support/fake-network';
import { renderApp } from './support/render-app';

async function openDraft() {
  const invoice = createInvoice({ status: 'draft' });
  const backend = createInMemoryBackend({ invoices: [invoice] });
  await renderApp({ backend, url: `/review/${invoice.id}` });
}

function emitKeyboardEvent(eventName) {
  for (const [name, listener] of KeyboardEvents.addListener.mock.calls) {
    if (name === eventName) act(() => listener());
  }
}

it('amounts get a keyboard with a period in a region with a decimal comma', () => {
  jest.spyOn(Localization, 'getLocales').mockReturnValueOnce([{ decimalSeparator: ',' }]);

  expect(getDecimalKeyboardType()).toBe('numbers-and-punctuation');
});

it('the focused field is scrolled into view once the keyboard has opened', async () => {
  await openDraft();
  fireEvent(screen.getByLabelText('Seller'), 'focus');
  View.prototype.measureLayout.mockImplementationOnce((_parent, onSuccess) => onSuccess(0, 604));

  emitKeyboardEvent('keyboardDidShow');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 600 });
});

it('a network of unknown type counts as online', async () => {
  await openDraft();

  act(() => setNetworkState({ isConnected: false, type: NetworkStateType.UNKNOWN }));

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
