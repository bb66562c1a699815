import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getBeijingDate, parseDate } from './dates';

describe('parseDate', () => {
  it.each([
    '2026年3月1日',
    '2026 年 03 月 01 日',
    '２０２６－０３－０１',
    '2026/3/1',
    '2026.3.1',
    '20260301',
    '2026-03-01 09:30:00',
    '2026-03-01T09:30:00+08:00',
  ])('parses %j', (text) => {
    expect(parseDate(text)).toBe('2026-03-01');
  });

  it.each(['', '2026-02-30', '2026-13-01', '01/03/2026', '26-03-01'])('rejects %j', (text) => {
    expect(parseDate(text)).toBeNull();
  });

  it('returns every ISO date unchanged', () => {
    const anyIsoDate = fc
      .date({ min: new Date('1990-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
      .map(getBeijingDate);
    fc.assert(fc.property(anyIsoDate, (isoDate) => parseDate(isoDate) === isoDate));
  });
});

describe('getBeijingDate', () => {
  it('starts a new day at 16:00 UTC', () => {
    expect(getBeijingDate(new Date('2026-03-01T15:59:59Z'))).toBe('2026-03-01');
    expect(getBeijingDate(new Date('2026-03-01T16:00:00Z'))).toBe('2026-03-02');
  });
});
