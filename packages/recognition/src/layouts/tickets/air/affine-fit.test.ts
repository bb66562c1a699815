import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fitAffineTransform } from './affine-fit';

const coefficientsArbitrary = fc.array(fc.integer({ min: -20, max: 20 }), {
  minLength: 6,
  maxLength: 6,
});

test('Three point pairs determine any affine transform', () => {
  fc.assert(
    fc.property(coefficientsArbitrary, ([a, b, c, d, e, f]) => {
      const transformPoint = ({ x, y }) => ({ x: a * x + c * y + e, y: b * x + d * y + f });
      const sources = [
        { x: 0, y: 0 },
        { x: 90, y: 10 },
        { x: 20, y: 70 },
      ];
      const pairs = sources.map((source) => ({ source, target: transformPoint(source) }));
      const { x, y } = transformPoint({ x: 55, y: 35 });
      expect(fitAffineTransform(pairs)({ x: 55, y: 35 })).toEqual({
        x: expect.closeTo(x),
        y: expect.closeTo(y),
      });
    }),
  );
});

test.each([0, 1, 2, 5])('%d points on one line determine no transform', (length) => {
  const points = Array.from({ length }, (_, index) => ({ x: index, y: 2 * index }));
  expect(fitAffineTransform(points.map((point) => ({ source: point, target: point })))).toBeNull();
});
