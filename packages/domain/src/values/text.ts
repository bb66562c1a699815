// Control, format (zero-width) and unpaired surrogate characters. PostgreSQL rejects NUL.
const NON_PRINTING_CHARACTERS = /[\p{Cc}\p{Cs}\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/gu;

/** Trims and collapses whitespace. Character width is kept, since names print full-width brackets. */
export function normalizeText(text: string): string {
  return text.replace(/\s+/g, ' ').replace(NON_PRINTING_CHARACTERS, '').trim();
}

/** Normalizes a code, number or tax ID to half-width upper case without whitespace. */
export function normalizeIdentifier(text: string): string {
  return normalizeText(text.normalize('NFKC')).replaceAll(' ', '').toUpperCase();
}

/** Compares names or identifiers, ignoring whitespace, case and character width. */
export function isEquivalentText(first: string, second: string): boolean {
  return normalizeIdentifier(first) === normalizeIdentifier(second);
}
