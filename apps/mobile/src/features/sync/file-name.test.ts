import fc from 'fast-check';
import { expect, it } from 'vitest';

import { sanitizeFileName } from './file-name';

it('keeps an ordinary name', () => {
  expect(sanitizeFileName('三月 差旅（上海）.pdf')).toBe('三月 差旅（上海）.pdf');
});

it('replaces path separators and leading dots', () => {
  expect(sanitizeFileName('../3/12 trip.xlsx')).toBe('_3_12 trip.xlsx');
});

it('turns any title into one short path segment with its extension', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (title) => {
      const fileName = sanitizeFileName(`${title}.pdf`);
      expect(fileName).toMatch(/^[^./\\][^/\\]*\.pdf$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
