import {
  isDigitalInvoiceNumber,
  isDigitalType,
  isVatType,
  type InvoiceFields,
} from '../invoices/fields';

const RATE_PERCENTS = { air: 9, rail: 9, road_or_water: 3 } as const;

type FormulaMethod = keyof typeof RATE_PERCENTS;

export type DeductionMethod = FormulaMethod | 'stated';

export interface PassengerDeduction {
  method: DeductionMethod;
  /** The amount that the tax is part of, in fen. */
  baseAmount: number;
  taxAmount: number;
  /** A fraction, or null if the invoice states its tax without a rate. */
  taxRate: number | null;
}

/** Computes amount ÷ (1 + rate) × rate, rounded half-up to a fen, without fractions. */
export function computeIncludedTax(amount: number, ratePercent: number): number {
  const divisor = 100 + ratePercent;
  const dividend = amount * ratePercent;
  const remainder = dividend % divisor;
  return (dividend - remainder) / divisor + (2 * remainder >= divisor ? 1 : 0);
}

function applyFormula(method: FormulaMethod, baseAmount: number | null): PassengerDeduction | null {
  if (baseAmount === null || baseAmount <= 0) return null;
  const ratePercent = RATE_PERCENTS[method];
  const taxAmount = computeIncludedTax(baseAmount, ratePercent);
  return { method, baseAmount, taxAmount, taxRate: ratePercent / 100 };
}

function getAirFareWithFuel({ fareAmount, fuelSurcharge }: InvoiceFields): number | null {
  return fareAmount === null ? null : fareAmount + (fuelSurcharge ?? 0);
}

function getStatedDeduction(fields: InvoiceFields): PassengerDeduction | null {
  const { taxAmount, totalAmount, taxRate } = fields;
  if (taxAmount === null || taxAmount < 0 || totalAmount === null) return null;

  // An air e-itinerary prints fare and fuel without tax, and its total adds an untaxed fund.
  const airFare = fields.type === 'air_itinerary' ? getAirFareWithFuel(fields) : null;
  const baseAmount = airFare === null ? totalAmount : Math.min(airFare + taxAmount, totalAmount);
  return { method: 'stated', baseAmount, taxAmount, taxRate };
}

/** Returns the input tax of a passenger transport invoice, or null if an amount is missing. */
export function computePassengerDeduction(fields: InvoiceFields): PassengerDeduction | null {
  const statedDeduction = getStatedDeduction(fields);
  if (isVatType(fields.type) || isDigitalType(fields.type)) return statedDeduction;
  // Paper tickets print neither a 20-digit number nor a tax rate.
  const isElectronic = isDigitalInvoiceNumber(fields.invoiceNumber) || fields.taxRate !== null;
  if (statedDeduction && isElectronic) return statedDeduction;

  // The total is no substitute for a missing air fare, because it includes the aviation fund.
  if (fields.type === 'air_itinerary') return applyFormula('air', getAirFareWithFuel(fields));
  const method = fields.type === 'train' ? 'rail' : 'road_or_water';
  return applyFormula(method, fields.fareAmount ?? fields.totalAmount);
}
