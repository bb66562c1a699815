import { getBeijingDate, type InvoiceFieldName } from '@shipiao/domain';

import type { CrossCheck, CrossCheckContext, Estimate, Finding, ValueOf } from './layout';

// Low enough to highlight any OCR value, but not a value from exact text.
const IMPLAUSIBLE_ODDS_FACTOR = 0.002;
const MAX_ESTIMATES_PER_TERM = 3;

/** Lowers the confidence of each value of `field` for which `isPlausible` returns false. */
export function checkPlausibility<Name extends InvoiceFieldName>(
  field: Name,
  isPlausible: (value: ValueOf<Name>, context: CrossCheckContext) => boolean,
): CrossCheck {
  return (context) =>
    context
      .getEstimates(field)
      .filter(({ value }) => !isPlausible(value, context))
      .map(({ value }) => ({ field, value, oddsFactor: IMPLAUSIBLE_ODDS_FACTOR }));
}

/** Returns every sum of one estimate from each term. A term without estimates leaves no sums. */
function combineTerms(terms: Estimate<number>[][]): Estimate<number>[] {
  return terms.reduce(
    (sums, term) =>
      sums.flatMap((sum) =>
        term.slice(0, MAX_ESTIMATES_PER_TERM).map(({ value, confidence }) => ({
          value: sum.value + value,
          confidence: sum.confidence * confidence,
        })),
      ),
    [{ value: 0, confidence: 1 }],
  );
}

/**
 * Derives each amount of `total = parts + optionalParts` from the others. An optional part that
 * was not found counts as 0. Names are amount fields or auxiliary amounts.
 */
export function checkSum(total: string, parts: string[], optionalParts: string[] = []): CrossCheck {
  return ({ getAmountEstimates }) => {
    const terms = [
      ...parts,
      ...optionalParts.filter((name) => getAmountEstimates(name).length > 0),
    ];
    const getNegatedEstimates = (name: string): Estimate<number>[] =>
      getAmountEstimates(name).map((estimate) => ({ ...estimate, value: -estimate.value }));
    const deriveField = (field: string, addends: Estimate<number>[][]): Finding[] =>
      combineTerms(addends).map((estimate) => ({ field, ...estimate }));

    return [
      ...deriveField(total, terms.map(getAmountEstimates)),
      ...terms.flatMap((term) =>
        deriveField(term, [
          getAmountEstimates(total),
          ...terms.filter((other) => other !== term).map(getNegatedEstimates),
        ]),
      ),
    ];
  };
}

/** Applied to every layout. */
export const COMMON_CROSS_CHECKS: CrossCheck[] = [
  checkPlausibility('issueDate', (date) => date <= getBeijingDate()),
  checkPlausibility('totalAmount', (amount) => amount !== 0),
];
