import { PAPER_AIR_LAYOUT } from './air/layout';
import { COACH_AND_FERRY_LAYOUT } from './other/coach-and-ferry';
import { FIXED_AMOUNT_LAYOUT } from './other/fixed-amount';
import { GENERAL_PRINTED_LAYOUT } from './other/general';
import { PAPER_FISCAL_LAYOUT } from './other/paper-fiscal';
import { VEHICLE_SALE_LAYOUT } from './other/vehicle-sale';
import { TAXI_LAYOUT } from './taxi/layout';
import { PAPER_TRAIN_LAYOUT } from './train/layout';

import type { Layout } from '../../extraction/toolkit';

/** Ties go to the first layout, so a local invoice without markers of its own is a general one. */
export const TICKET_LAYOUTS: readonly Layout[] = [
  GENERAL_PRINTED_LAYOUT,
  TAXI_LAYOUT,
  PAPER_TRAIN_LAYOUT,
  PAPER_AIR_LAYOUT,
  FIXED_AMOUNT_LAYOUT,
  COACH_AND_FERRY_LAYOUT,
  VEHICLE_SALE_LAYOUT,
  PAPER_FISCAL_LAYOUT,
];
