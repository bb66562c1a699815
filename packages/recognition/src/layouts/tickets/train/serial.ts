import { findTicketRegion } from './ticket-grid';
import {
  containsCenter,
  findText,
  getCharacterConfidence,
  getDigitConfidence,
  repairDigits,
  type CrossCheckContext,
  type Finding,
  type TextPage,
  type ValueFormat,
} from '../../../extraction/toolkit';

/** The roll letter and six digits. Up to four characters may precede them. */
const SUFFIX_LENGTH = 7;
const LETTER_BY_LOOKALIKE: Record<string, string> = { 1: 'I', 2: 'Z', 5: 'S', 6: 'G', 8: 'B' };
const REPAIRED_CONFIDENCE_FACTOR = 0.7;

const FOOTER_PATTERN = /\d[\d -]{7,18}[A-Z\d] ?[\dO](?:[ -]?\d){5}(?![\d*])/;
const FOOTER_ODDS = { wholeSerial: 200, suffixOnly: 5, mismatch: 0.003 };
const MIN_CONTRADICTING_CONFIDENCE = 0.8;

function parseSerial(text: string): string | null {
  const characters = text.replaceAll(' ', '').toUpperCase();
  if (characters.length < SUFFIX_LENGTH) return null;
  const prefix = characters.slice(0, -SUFFIX_LENGTH).replace(/(?!^Z).{1,2}$/, repairDigits);
  const recognizedLetter = characters.charAt(characters.length - SUFFIX_LENGTH);
  const letter = LETTER_BY_LOOKALIKE[recognizedLetter] ?? recognizedLetter;
  const serial = prefix + letter + repairDigits(characters.slice(1 - SUFFIX_LENGTH));
  return /^(?:\d{2,3}|[A-Z]\d{1,3})?[A-Z]\d{6}$/.test(serial) ? serial : null;
}

/** The red serial number: "A012345", "12A012345" or "Z12A012345". */
export const SERIAL_FORMAT: ValueFormat<string> = {
  pattern: /(?<![A-Za-z\d])(?:[A-Z\d]{1,4} )?(?=\w*\d{3})[A-Za-z\d]{5,11}(?![A-Za-z\d])/,
  parse: ({ text }) => parseSerial(text),
  getConfidence: (match) =>
    getDigitConfidence(match) *
    (parseSerial(match.text) === match.text ? 1 : REPAIRED_CONFIDENCE_FACTOR),
};

/** The footer is the station, window and day of sale, followed by the end of the serial number. */
function findFooterSuffix(page: TextPage): { text: string; confidence: number } | null {
  const region = findTicketRegion(page, 'footer');
  const footer = findText(page, FOOTER_PATTERN).findLast(
    ({ box }) => region && containsCenter(region, box),
  );
  if (!footer) return null;
  const characters = footer.characters.filter(({ text }) => text !== '-').slice(-SUFFIX_LENGTH);
  return {
    text: characters.map(({ text }) => text).join(''),
    confidence: getCharacterConfidence(characters),
  };
}

/** Compares the serial number with the footer, and takes the footer's if the serial is illegible. */
export function checkSerialAgainstFooter({
  pages: [page],
  getEstimates,
}: CrossCheckContext): Finding[] {
  const footer = page && findFooterSuffix(page);
  if (!footer) return [];

  const field = 'invoiceNumber';
  const serials = getEstimates(field);
  const footerSerial = parseSerial(footer.text);
  const matchesFooter = (serial: string): boolean =>
    repairDigits(serial).endsWith(repairDigits(footer.text));
  const findings = serials.flatMap(({ value }): Finding[] => {
    if (matchesFooter(value)) {
      const oddsFactor = value === footerSerial ? FOOTER_ODDS.wholeSerial : FOOTER_ODDS.suffixOnly;
      return [{ field, value, oddsFactor }];
    }
    const isContradicted =
      footerSerial === footer.text && footer.confidence >= MIN_CONTRADICTING_CONFIDENCE;
    return isContradicted ? [{ field, value, oddsFactor: FOOTER_ODDS.mismatch }] : [];
  });
  if (footerSerial && !serials.some(({ value }) => matchesFooter(value))) {
    findings.push({
      field,
      value: footerSerial,
      confidence: footer.confidence * REPAIRED_CONFIDENCE_FACTOR,
    });
  }
  return findings;
}
