import { expect, it } from 'vitest';

import { formatLengthCounter, groupTypedIdentifier } from './identifier-format';

it('starts a new group when a fifth digit is typed', () => {
  expect(groupTypedIdentifier('12345', '1234')).toBe('1234 5');
});

it('removes the separator with the last digit of a group', () => {
  expect(groupTypedIdentifier('1234 ', '1234 5')).toBe('1234');
});

it('leaves an edit in the middle as typed', () => {
  expect(groupTypedIdentifier('134 5678', '1234 5678')).toBe('134 5678');
});

it.each([
  ['invoiceNumber', 'vat_special', '1234 567', '7 / 8'],
  ['invoiceNumber', 'digital_special', '1234', '4 / 20'],
  ['invoiceCode', 'vat_special', '1234 5678 90', '10 / 10'],
  ['invoiceCode', 'vat_special', '1234 5678 901', '11 / 12'],
  ['invoiceCode', 'vat_special', '1234 5678 9012 3', '13 / 12'],
  ['invoiceNumber', 'train', 'A123', undefined],
])('counts the %s of a %s, "%s", as %s', (name, type, text, expected) => {
  expect(formatLengthCounter(name, type, text)).toBe(expected);
});
