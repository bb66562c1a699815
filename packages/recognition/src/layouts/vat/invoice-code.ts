import { PROVINCE_CODE } from '../../extraction/toolkit';

import type { InvoiceType } from '@shipiao/domain';

const REGION_AND_YEAR = String.raw`${PROVINCE_CODE}\d\d([0-3]\d)`;

interface InvoiceCodeStructure {
  variant: Extract<InvoiceType, 'vat_special' | 'vat_ordinary'> | 'roll' | 'unknown';
  /** The year in which the form was printed or its numbers were allocated. */
  year: number;
}

const VARIANT_PATTERNS: [InvoiceCodeStructure['variant'], RegExp][] = [
  ['vat_special', new RegExp(String.raw`^${REGION_AND_YEAR}\d[1257]\d\d$`)],
  ['vat_ordinary', new RegExp(String.raw`^${REGION_AND_YEAR}\d[36]\d\d$`)],
  ['vat_special', new RegExp(String.raw`^0${REGION_AND_YEAR}\d{3}13$`)],
  ['vat_ordinary', new RegExp(String.raw`^0${REGION_AND_YEAR}\d{3}(?:04|05|11|12)$`)],
  ['roll', new RegExp(String.raw`^0${REGION_AND_YEAR}\d{3}0[67]$`)],
  ['unknown', new RegExp(String.raw`^[01]${REGION_AND_YEAR}\d{5}$`)],
];

/** Decodes a 10- or 12-digit invoice code. Some real codes fit no rule, so null is only a hint. */
export function parseInvoiceCode(code: string): InvoiceCodeStructure | null {
  for (const [variant, pattern] of VARIANT_PATTERNS) {
    const [, year] = pattern.exec(code) ?? [];
    if (year) return { variant, year: 2000 + Number(year) };
  }
  return null;
}
