import { VAT_LAYOUTS } from './vat';

import type { Layout } from '../extraction/toolkit';

export const LAYOUTS: readonly Layout[] = [...VAT_LAYOUTS];
