import { DISTANCE_PATTERN } from './meter-grid';
import {
  checkPlausibility,
  findText,
  getDigitConfidence,
  type CrossCheck,
  type CrossCheckContext,
  type Finding,
  type TextPage,
} from '../../../extraction/toolkit';

// Bounds that the tariff of every city stays within, in fen. They catch a lost or extra digit.
const MIN_PRICE_PER_KM = 100;
const MAX_PRICE_PER_KM = 800;
const MAX_BASE_CHARGE = 5000;
const MAX_FARE_WITHOUT_DISTANCE = 60_000;

const MIN_DISTANCE_CONFIDENCE = 0.9;
/** The usual surcharges, by which a total exceeds the sum if one was not recognized. In fen. */
const MISSED_SURCHARGES = [0, 100, 200, 300];
/** A sum may lack an illegible surcharge, so it must not outweigh a clearly printed total. */
const CONTRADICTED_SUM_FACTOR = 0.4;

function findDistanceKm(page: TextPage): number | null {
  const match = findText(page, DISTANCE_PATTERN).find(({ groups: [integer] }) => integer);
  if (!match || getDigitConfidence(match) < MIN_DISTANCE_CONFIDENCE) return null;
  return Number(match.groups.join('.'));
}

function isFarePlausible(fare: number, { pages: [page] }: CrossCheckContext): boolean {
  const distanceKm = page ? findDistanceKm(page) : null;
  if (distanceKm === null) return fare <= MAX_FARE_WITHOUT_DISTANCE;
  return (
    fare >= MIN_PRICE_PER_KM * distanceKm && fare <= MAX_BASE_CHARGE + MAX_PRICE_PER_KM * distanceKm
  );
}

function sumSurcharges({ getAmountEstimates }: CrossCheckContext): number {
  return ['firstSurcharge', 'secondSurcharge', 'thirdSurcharge'].reduce(
    (sum, name) => sum + (getAmountEstimates(name)[0]?.value ?? 0),
    0,
  );
}

/** Returns the totals that `fare` allows. Most cities round the total to whole yuan. */
function listExpectedTotals(fare: number, context: CrossCheckContext): [number, number] {
  const sum = fare + sumSurcharges(context);
  return [Math.round(sum / 100) * 100, sum];
}

function isTotalNearSum(total: number, context: CrossCheckContext): boolean {
  const excesses = context
    .getAmountEstimates('fareAmount')
    .flatMap(({ value }) => listExpectedTotals(value, context))
    .map((expectedTotal) => total - expectedTotal);
  return excesses.length === 0 || excesses.some((excess) => MISSED_SURCHARGES.includes(excess));
}

/** A fare and a total that agree confirm each other. An illegible total is derived from the fare. */
function checkRoundedSum(context: CrossCheckContext): Finding[] {
  const totals = context.getAmountEstimates('totalAmount');
  return context.getAmountEstimates('fareAmount').flatMap((fare): Finding[] => {
    const expectedTotals = listExpectedTotals(fare.value, context);
    const total = totals.find(({ value }) => expectedTotals.includes(value));
    if (total) {
      return [
        { field: 'totalAmount', value: total.value, confidence: fare.confidence },
        { field: 'fareAmount', value: fare.value, confidence: total.confidence },
      ];
    }
    const confidence = fare.confidence * (totals.length > 0 ? CONTRADICTED_SUM_FACTOR : 1);
    return [{ field: 'totalAmount', value: expectedTotals[0], confidence }];
  });
}

export const TAXI_CROSS_CHECKS: CrossCheck[] = [
  checkRoundedSum,
  checkPlausibility('totalAmount', isTotalNearSum),
  checkPlausibility('totalAmount', isFarePlausible),
];
