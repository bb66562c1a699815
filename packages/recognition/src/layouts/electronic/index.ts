import { AIR_ITINERARY_LAYOUT } from './air-itinerary';
import { FISCAL_RECEIPT_LAYOUT } from './fiscal-receipt';
import { GENERAL_INVOICE_LAYOUT } from './general-invoice';
import { RAILWAY_TICKET_LAYOUT } from './railway-ticket';
import { VEHICLE_INVOICE_LAYOUT } from './vehicle-invoice';

import type { Layout } from '../../extraction/toolkit';

export const ELECTRONIC_LAYOUTS: Layout[] = [
  RAILWAY_TICKET_LAYOUT,
  AIR_ITINERARY_LAYOUT,
  FISCAL_RECEIPT_LAYOUT,
  GENERAL_INVOICE_LAYOUT,
  VEHICLE_INVOICE_LAYOUT,
];
