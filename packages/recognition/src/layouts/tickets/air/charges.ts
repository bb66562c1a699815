// The charges of an itinerary are one printed row: fare, up to three taxes, total. The values run
// across the preprinted cells, so they are identified by their order and their two-letter tax codes.
import { parseYuan } from '@shipiao/domain';

import { isInFormRegion } from './form-grid';
import {
  findCandidates,
  findLabels,
  getCenterX,
  getCharacterConfidence,
  getRight,
  memoizeByPage,
  repairDigits,
  type Candidate,
  type Locator,
  type TextPage,
  type ValueFormat,
} from '../../../extraction/toolkit';

const DIGIT = String.raw`[\dOoQUZIl]`;
const REPAIRED_CONFIDENCE_FACTOR = 0.8;

/** "840.00", or "CNY840" as some airlines print it. Charges are whole yuan. */
export const CHARGE_FORMAT: ValueFormat<number> = {
  pattern: new RegExp(
    String.raw`(?<![\d.:-])(\d${DIGIT}{0,4}) ?[.,] ?[0OoQqDU][\da-zOQDU]|C[A-Z][YX]\s?(${DIGIT}{2,5})(?!${DIGIT}| ?[.,])`,
  ),
  parse: ({ groups }) => parseYuan(repairDigits(groups.join('').replaceAll('U', '0'))),
  getConfidence: ({ groups: [beforePoint, afterCurrency = ''], characters }) => {
    const digits = beforePoint
      ? characters.slice(0, beforePoint.length)
      : characters.slice(-afterCurrency.length);
    const isRepaired = /\D/.test(beforePoint ?? afterCurrency);
    return getCharacterConfidence(digits) * (isRepaired ? REPAIRED_CONFIDENCE_FACTOR : 1);
  },
};

/** Returns the taxes and surcharges from left to right. */
const findTaxes = memoizeByPage((page) =>
  findCandidates(page, CHARGE_FORMAT)
    .filter(({ box }) => isInFormRegion(page, 'taxes', box))
    .sort((first, second) => first.box.x - second.box.x),
);

/** The fuel surcharge follows the code YQ. Its column may hold another tax with another code. */
export function locateFuelSurcharge(page: TextPage): Candidate<number>[] {
  const taxes = findTaxes(page);
  const codes = findLabels(page, /Y[QO]|XT|EXEMPT/).filter(({ box }) =>
    isInFormRegion(page, 'charges', box),
  );
  const fuelCode = codes.find(({ text }) => text.startsWith('Y'));
  if (!fuelCode) {
    const hasOtherTaxCodes = codes.some(({ text }) => text === 'XT');
    return hasOtherTaxCodes ? [] : taxes.filter(({ box }) => isInFormRegion(page, 'fuel', box));
  }
  const [next] = [...taxes, ...codes]
    .filter(({ box }) => getCenterX(box) > getRight(fuelCode.box))
    .sort((first, second) => first.box.x - second.box.x);
  return taxes.filter((tax) => tax === next);
}

/** Locates one of the taxes other than the fuel surcharge, counted from the left. */
export function locateOtherTax(index: number): Locator<number> {
  return (page) => {
    const [fuelSurcharge] = locateFuelSurcharge(page);
    return findTaxes(page)
      .filter((tax) => tax !== fuelSurcharge)
      .slice(index, index + 1);
  };
}
