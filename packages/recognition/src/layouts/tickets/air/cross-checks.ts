import {
  checkPlausibility,
  checkSum,
  type CrossCheck,
  type CrossCheckContext,
  type Finding,
} from '../../../extraction/toolkit';

const TAX_NAMES = ['fuelSurcharge', 'firstTax', 'secondTax', 'thirdTax'];
/** The aviation fund and the fuel surcharge. */
const USUAL_TAX_COUNT = 2;
/** In fen. A lower total has lost a digit. */
const MIN_TOTAL = 15_000;
const MS_PER_YEAR = 366 * 24 * 60 * 60 * 1000;

/** While taxes may be missing, the sum confirms printed amounts but does not propose others. */
function checkChargeSum(context: CrossCheckContext): Finding[] {
  const { getAmountEstimates } = context;
  const findings = checkSum('totalAmount', ['fareAmount'], TAX_NAMES)(context);
  const taxCount = TAX_NAMES.filter((name) => getAmountEstimates(name).length > 0).length;
  if (taxCount >= USUAL_TAX_COUNT) return findings;
  return findings.filter(({ field, value }) =>
    getAmountEstimates(field).some((estimate) => estimate.value === value),
  );
}

function coversKnownCharges(total: number, { getAmountEstimates }: CrossCheckContext): boolean {
  const lowestSum = ['fareAmount', ...TAX_NAMES]
    .map((name) => getAmountEstimates(name).map(({ value }) => value))
    .reduce((sum, values) => sum + (values.length > 0 ? Math.min(...values) : 0), 0);
  return total >= Math.max(lowestSum, MIN_TOTAL);
}

/** A ticket is valid for one year. */
function isNearFlightDate(issueDate: string, { getEstimates }: CrossCheckContext): boolean {
  const flightDate = getEstimates('travelDate')[0]?.value ?? issueDate;
  return Math.abs(Date.parse(issueDate) - Date.parse(flightDate)) < MS_PER_YEAR;
}

export const AIR_CROSS_CHECKS: CrossCheck[] = [
  checkChargeSum,
  checkPlausibility('totalAmount', coversKnownCharges),
  checkPlausibility('issueDate', isNearFlightDate),
];
