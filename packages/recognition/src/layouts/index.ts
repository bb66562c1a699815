import { ELECTRONIC_LAYOUTS } from './electronic';
import { TICKET_LAYOUTS } from './tickets';
import { VAT_LAYOUTS } from './vat';

import type { Layout } from '../extraction/toolkit';

export const LAYOUTS: readonly Layout[] = [
  ...VAT_LAYOUTS,
  ...ELECTRONIC_LAYOUTS,
  ...TICKET_LAYOUTS,
];
