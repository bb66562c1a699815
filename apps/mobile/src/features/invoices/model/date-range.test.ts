import { isoDateArbitrary } from '@shipiao/test/support/invoice-arbitrary';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createDateRange, isDateInRange } from './date-range';

describe('createDateRange', () => {
  it.each([
    ['thisMonth', '2024-02-10', '2024-02-01', '2024-02-29'],
    ['lastMonth', '2026-03-31', '2026-02-01', '2026-02-28'],
    ['lastMonth', '2026-01-01', '2025-12-01', '2025-12-31'],
    ['thisQuarter', '2026-05-20', '2026-04-01', '2026-06-30'],
    ['thisYear', '2026-05-20', '2026-01-01', '2026-12-31'],
  ])('resolves %s on %s to the range from %s to %s', (preset, today, from, to) => {
    expect(createDateRange(preset, today)).toEqual({ preset, from, to });
  });

  it('includes today in every current period', () => {
    const presets = fc.constantFrom('thisMonth', 'thisQuarter', 'thisYear');
    fc.assert(
      fc.property(presets, isoDateArbitrary, (preset, today) => {
        expect(isDateInRange(today, createDateRange(preset, today))).toBe(true);
      }),
    );
  });
});

describe('isDateInRange', () => {
  const dates = [null, '2026-02-28', '2026-03-01', '2026-03-31', '2026-04-01'];
  const selectDates = (from, to) =>
    dates.filter((date) => isDateInRange(date, { preset: 'custom', from, to }));

  it('includes both bounds', () => {
    expect(selectDates('2026-03-01', '2026-03-31')).toEqual(['2026-03-01', '2026-03-31']);
  });

  it('treats an empty bound as open', () => {
    expect(selectDates('2026-03-31', '')).toEqual(['2026-03-31', '2026-04-01']);
    expect(selectDates('', '2026-02-28')).toEqual(['2026-02-28']);
  });

  it('matches a missing date when both bounds are open', () => {
    expect(selectDates('', '')).toEqual(dates);
  });
});
