import { formatYuan, parseDate } from '@shipiao/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPage } from './text-page';
import { createTextPage, findCandidates } from '../../packages/recognition/src/extraction/toolkit';
import { TICKET_DATE_FORMAT } from '../../packages/recognition/src/layouts/tickets/dot-matrix/date';
import { METER_AMOUNT_FORMAT } from '../../packages/recognition/src/layouts/tickets/taxi/meter-amount';

function findValues(text, format) {
  const candidates = findCandidates(createTextPage(createPage([text])), format);
  return candidates.flatMap(({ value }) => value ?? []);
}

const isoDateArbitrary = fc
  .date({ min: new Date('2010-01-01'), max: new Date('2029-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

test.each([
  '20$1-$2-$3',
  '20$1年$2月$3日',
  '20$1/$2/$3 08:40',
  '20$1-$2-$308:40',
  '20$1$2$3',
  '20 $1-$2-$3',
  '$1-$2-$308:40',
  '$1··$2··$3····',
  // 年, 月 and 日 recognized as digits.
  '20$1年$2月$38',
  '20$1年$28$38',
  '20$14$28$38',
])('Every date printed as %s is parsed', (template) => {
  fc.assert(
    fc.property(isoDateArbitrary, (isoDate) => {
      const text = isoDate.replace(/20(..)-(..)-(..)/, template);
      expect(findValues(text, TICKET_DATE_FORMAT)).toEqual([isoDate]);
    }),
  );
});

test.each([
  ['2824-85-38', '2024-05-30'],
  ['2924-18-97', '2024-10-07'],
  ['2024年1日月84日', '2024-10-04'],
])('The impossible digits of %s are restored to zeros', (text, expectedDate) => {
  expect(findValues(text, TICKET_DATE_FORMAT)).toEqual([expectedDate]);
});

test.each([
  '11·05-11·25',
  '00:12:05',
  '135012470321',
  '29160312',
  '2024.03(12000001-14000000)',
  '2024年3月印12万卷',
])('%s is not a date', (text) => {
  expect(findValues(text, TICKET_DATE_FORMAT)).toEqual([]);
});

test('No text is parsed to a date that does not exist', () => {
  const unit = fc.constantFrom('20', '02', '31', ...'012389年月日-·. OB');
  fc.assert(
    fc.property(fc.string({ unit, minLength: 6, maxLength: 14 }), (text) => {
      const dates = findValues(`20${text}`, TICKET_DATE_FORMAT);
      expect(dates.map(parseDate)).toEqual(dates);
    }),
  );
});

test.each([
  '$1.$2$3',
  '¥$1.$2$3',
  '¥ $1.$2$3元',
  '#$1·$2$3',
  '$1.$2元',
  '$1a$2$3元',
  '$1$2$3元',
  '$1.$28元 7',
])('Every meter amount printed as %s is parsed', (template) => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 9999 }), (jiao) => {
      const text = formatYuan(jiao * 10).replace(/(\d+)\.(\d)(\d)/, template);
      expect(findValues(text, METER_AMOUNT_FORMAT)).toEqual([jiao * 10]);
    }),
  );
});

test.each([
  ['2 7.50元', 2750],
  ['2758元', 2750],
])('The misrecognized meter amount %s is repaired', (text, expectedAmount) => {
  expect(findValues(text, METER_AMOUNT_FORMAT)).toEqual([expectedAmount]);
});

test.each(['00:11.20', '00·03·20', '12.50km', '8.50公里', '4.50元/公里', '16.4'])(
  '%s is not a meter amount',
  (text) => {
    expect(findValues(text, METER_AMOUNT_FORMAT)).toEqual([]);
  },
);
