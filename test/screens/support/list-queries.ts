import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';

// Long enough for a request to the in-memory backend and for a sheet to close.
const SETTLE_DURATION_MS = 300;
const INVOICE_ROW_LABEL = /^[^,]+, (?:-?¥|—)/;
const FOLDER_CARD_LABEL = /^[^,]+, (?:\d+ invoices?|Everything is filed)/;

/** Presses the last match, which is the one on top when a sheet or dialog is open. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const [control] = (await screen.findAllByRole(role, { name })).reverse();
  if (control) fireEvent.press(control);
  await advanceTime(SETTLE_DURATION_MS);
}

function getLabels(pattern: RegExp): string[] {
  return screen.queryAllByLabelText(pattern).map(({ props }) => String(props.accessibilityLabel));
}

/** Returns the titles of the visible invoice rows, sorted: FlashList recycles rows in any order. */
export function getInvoiceTitles(): string[] {
  return getLabels(INVOICE_ROW_LABEL)
    .map((label) => label.slice(0, label.indexOf(',')))
    .sort();
}

/** Returns the accessible names of the Unfiled card and the folder cards, sorted. */
export function getFolderLabels(): string[] {
  return getLabels(FOLDER_CARD_LABEL).sort();
}
