import { CONFIDENCE_THRESHOLD, formatMoney, formatYuan } from '@shipiao/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createPage, createTextLine } from './text-page';
import {
  AMOUNT_FORMAT,
  AMOUNT_IN_WORDS_FORMAT,
  createTextPage,
  DATE_FORMAT,
  findCandidates,
  NAME_FORMAT,
  TAX_ID_FORMAT,
} from '../../packages/recognition/src/extraction/toolkit';
import { formatAmountInWords, formatChineseDate } from '../fixtures/templates/formatting';

const findCandidate = (text, format) =>
  findCandidates(createTextPage(createPage([text])), format)[0];
const parseValue = (text, format) => findCandidate(text, format)?.value ?? null;

const amounts = fc.integer({ min: -2_000_000_000, max: 2_000_000_000 }).filter((fen) => fen !== 0);

describe('amounts in figures', () => {
  test.each([
    ['with', formatMoney],
    ['without', formatYuan],
  ])('Any amount %s a currency sign parses to its value', (_title, formatAmount) => {
    fc.assert(
      fc.property(amounts, (fen) => {
        expect(parseValue(formatAmount(fen), AMOUNT_FORMAT)).toBe(fen);
      }),
    );
  });

  test.each(['￥ 318.50', '318. 50', '318,50', 'Y318.50'])('%s is 31850 fen', (text) => {
    expect(parseValue(text, AMOUNT_FORMAT)).toBe(31_850);
  });

  test.each(['28.301886792', '13.00%', '2025.11.14'])('%s is not an amount', (text) => {
    expect(parseValue(text, AMOUNT_FORMAT)).toBeNull();
  });
});

describe('amounts in words', () => {
  test('Any amount in words parses to its value', () => {
    fc.assert(
      fc.property(amounts, (fen) => {
        expect(parseValue(formatAmountInWords(fen), AMOUNT_IN_WORDS_FORMAT)).toBe(fen);
      }),
    );
  });

  test.each([
    ['贰拾万零叁仟元肆角', 20_300_040],
    ['贰拾万叁仟元零肆角', 20_300_040],
    ['捌圆零伍分', 805],
    ['零圆伍角整', 50],
    ['参伯壹拾捌园整', 31_800],
    ['贰任任佰圆整', 250_000],
    ['叁佰壹拾捌面整', 31_800],
  ])('%s is %i fen', (text, expected) => {
    expect(parseValue(text, AMOUNT_IN_WORDS_FORMAT)).toBe(expected);
  });

  test.each(['佰壹拾捌圆整', '叁佰捌圆整', '叁佰拾捌圆整', '叁佰的拾捌圆伍角贰分', '叁佰壹拾'])(
    'The incomplete amount %s has no value',
    (text) => {
      const candidates = findCandidates(createTextPage(createPage([text])), AMOUNT_IN_WORDS_FORMAT);
      expect(candidates.map(({ value }) => value)).toEqual([null]);
    },
  );
});

describe('dates', () => {
  const dates = fc
    .date({ min: new Date('2000-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));

  test('Any date parses in each printed form', () => {
    fc.assert(
      fc.property(dates, (date) => {
        const texts = [
          formatChineseDate(date),
          ...['-', '/', ' ', ''].map((separator) => date.replaceAll('-', separator)),
        ];
        expect(texts.map((text) => parseValue(text, DATE_FORMAT))).toEqual(texts.map(() => date));
      }),
    );
  });

  test('A day that does not exist has no value', () => {
    expect(parseValue('2025年02月30日', DATE_FORMAT)).toBeNull();
  });

  test('Digits that a file draws into the gaps of a preprinted date are joined', () => {
    const lines = [
      createTextLine('年    月    日', { column: 5, row: 0, confidence: 1 }),
      createTextLine('2025    11    14', { column: 0, row: 0.1, confidence: 1 }),
    ];
    const page = createTextPage({ width: 200, height: 30, lines });
    expect(findCandidates(page, DATE_FORMAT)[0].value).toBe('2025-11-14');
  });
});

describe('tax IDs', () => {
  const TAX_ID = '91520103MA6HT2K90Y';

  test.each([
    '9152O1O3MA6HT2K9OY',
    '91520103ma6ht2k90y',
    '91520103 MA6HT2K90Y',
    [...TAX_ID].join(' '),
    '91520103MAGHT2K90Y',
  ])('The recognized text %s is repaired', (text) => {
    expect(parseValue(text, TAX_ID_FORMAT)).toBe(TAX_ID);
  });

  test('A wrong check character gives low confidence', () => {
    expect(findCandidate('91520103MA6HT2K93Y', TAX_ID_FORMAT).confidence).toBeLessThan(
      CONFIDENCE_THRESHOLD,
    );
  });

  test('A credit code that lost three characters is not a 15-character tax ID', () => {
    expect(parseValue('9152013MA6H2K9Y', TAX_ID_FORMAT)).toBeNull();
  });
});

describe('names', () => {
  test('A gap where a character was dropped gives low confidence', () => {
    const line = createTextLine('贵阳远岚酒店有限公司', { column: 0, row: 0 });
    const lines = [{ ...line, characters: line.characters.toSpliced(3, 1) }];
    const [name] = findCandidates(createTextPage({ width: 200, height: 30, lines }), NAME_FORMAT);
    expect(name.confidence).toBeLessThan(CONFIDENCE_THRESHOLD);
  });
});
