const TAX_ID_PATTERN = /^(?:[0-9A-Z]{15}|[0-9A-Z]{18}|[0-9A-Z]{20})$/;

// GB 32100-2015, unified social credit code.
const CREDIT_CODE_ALPHABET = '0123456789ABCDEFGHJKLMNPQRTUWXY';
const CREDIT_CODE_WEIGHTS = [1, 3, 9, 27, 19, 26, 16, 17, 20, 29, 25, 13, 8, 24, 10, 30, 28];

// GB 11643-1999, citizen ID number, which individuals use as a tax ID.
const CITIZEN_ID_CHECK_CHARACTERS = '10X98765432';
const CITIZEN_ID_WEIGHTS = [7, 9, 10, 5, 8, 4, 2, 1, 6, 3, 7, 9, 10, 5, 8, 4, 2];

export function isTaxIdFormatValid(taxId: string): boolean {
  return TAX_ID_PATTERN.test(taxId);
}

function computeWeightedSum(text: string, alphabet: string, weights: number[]): number | null {
  let sum = 0;
  for (const [index, weight] of weights.entries()) {
    const value = alphabet.indexOf(text.charAt(index));
    if (value < 0) return null;
    sum += value * weight;
  }
  return sum;
}

/** Computes character 18 from the first 17. Returns null if one is outside the code's alphabet. */
export function computeCreditCodeCheckCharacter(creditCode: string): string | null {
  const sum = computeWeightedSum(creditCode, CREDIT_CODE_ALPHABET, CREDIT_CODE_WEIGHTS);
  return sum === null ? null : CREDIT_CODE_ALPHABET.charAt((31 - (sum % 31)) % 31);
}

function computeCitizenIdCheckCharacter(citizenId: string): string | null {
  const sum = computeWeightedSum(citizenId, '0123456789', CITIZEN_ID_WEIGHTS);
  return sum === null ? null : CITIZEN_ID_CHECK_CHARACTERS.charAt(sum % 11);
}

/** Only 18-character tax IDs are checked; other lengths return false. */
export function hasTaxIdChecksumError(taxId: string): boolean {
  if (taxId.length !== 18) return false;
  const checkCharacter = taxId.charAt(17);
  return (
    checkCharacter !== computeCreditCodeCheckCharacter(taxId) &&
    checkCharacter !== computeCitizenIdCheckCharacter(taxId)
  );
}
