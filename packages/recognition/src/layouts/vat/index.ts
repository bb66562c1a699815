import { DIGITAL_ORDINARY_LAYOUT, DIGITAL_SPECIAL_LAYOUT } from './digital-invoice';
import { ROLL_LAYOUT } from './roll-invoice';
import { BLOCKCHAIN_LAYOUT, VAT_ORDINARY_LAYOUT, VAT_SPECIAL_LAYOUT } from './vat-invoice';

import type { Layout } from '../../extraction/toolkit';

/** Ordinary invoices are the more common, so they come first and win a tie. */
export const VAT_LAYOUTS: Layout[] = [
  VAT_ORDINARY_LAYOUT,
  VAT_SPECIAL_LAYOUT,
  DIGITAL_ORDINARY_LAYOUT,
  DIGITAL_SPECIAL_LAYOUT,
  ROLL_LAYOUT,
  BLOCKCHAIN_LAYOUT,
];
