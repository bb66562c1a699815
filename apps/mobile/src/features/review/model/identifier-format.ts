import {
  isDigitalType,
  isVatType,
  normalizeIdentifier,
  type InvoiceFieldName,
  type InvoiceType,
} from '@shipiao/domain';

/** Formats "011002500104" as "0110 0250 0104". */
export function groupIdentifier(text: string): string {
  return normalizeIdentifier(text).replace(/.{4}(?=.)/gu, '$& ');
}

/** Regroups only after an edit at the end. Elsewhere, a changed value would move the caret. */
export function groupTypedIdentifier(text: string, previousText: string): string {
  const isEditAtEnd = text.startsWith(previousText) || previousText.startsWith(text);
  return isEditAtEnd && /^[\d ]*$/.test(text) ? groupIdentifier(text) : text;
}

function getValidLengths(name: InvoiceFieldName, type: InvoiceType): number[] {
  if (name === 'checkCodeLast6') return [6];
  if (name === 'invoiceCode' && isVatType(type)) return [10, 12];
  if (name === 'invoiceNumber' && isVatType(type)) return [8];
  if (name === 'invoiceNumber' && isDigitalType(type)) return [20];
  return [];
}

/** Returns a counter such as "7 / 8", or undefined if the field has no fixed length. */
export function formatLengthCounter(
  name: InvoiceFieldName,
  type: InvoiceType,
  text: string,
): string | undefined {
  const { length } = normalizeIdentifier(text);
  const validLengths = getValidLengths(name, type);
  const expectedLength =
    validLengths.find((validLength) => validLength >= length) ?? validLengths.at(-1);
  return expectedLength === undefined ? undefined : `${length} / ${expectedLength}`;
}
