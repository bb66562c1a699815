import { hasTotalRow } from './locators';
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

/** The total is the fare plus surcharges, which most cities round to whole yuan. */
function checkRoundedSum({ pages, getAmountEstimates }: CrossCheckContext): Finding[] {
  if (!pages.some(hasTotalRow)) return [];
  const totals = getAmountEstimates('totalAmount');
  const surcharges = ['fuelSurcharge', 'bookingFee', 'otherSurcharge'].reduce(
    (sum, name) => sum + (getAmountEstimates(name)[0]?.value ?? 0),
    0,
  );
  return getAmountEstimates('fareAmount').flatMap((fare): Finding[] => {
    const sum = fare.value + surcharges;
    const roundedSum = Math.round(sum / 100) * 100;
    const total = totals.find(({ value }) => value === sum || value === roundedSum);
    return [
      { field: 'totalAmount', value: total?.value ?? roundedSum, confidence: fare.confidence },
      ...(total ? [{ field: 'fareAmount', value: fare.value, confidence: total.confidence }] : []),
    ];
  });
}

export const TAXI_CROSS_CHECKS: CrossCheck[] = [
  checkRoundedSum,
  checkPlausibility('totalAmount', isFarePlausible),
];
