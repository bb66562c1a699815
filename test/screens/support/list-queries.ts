import { screen } from '@testing-library/react-native';

const INVOICE_ROW_LABEL = /^[^,]+, (?:-?¥[\d,.]+|—), /;
const FOLDER_CARD_LABEL = /^[^,]+, (?:\d+ invoices?|Everything is filed)/;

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
