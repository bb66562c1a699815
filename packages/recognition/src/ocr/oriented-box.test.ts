import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  fitBox,
  getAxisDeviation,
  measurePointDistance,
  toImagePoint,
  toLocalPoint,
} from './oriented-box';

const coordinate = fc.integer({ min: -4000, max: 4000 });
const length = fc.integer({ min: 1, max: 4000 });
const point = fc.record({ x: coordinate, y: coordinate });
const angle = fc.integer({ min: -700, max: 700 }).map((hundredths) => hundredths / 100);
const box = fc.record({ center: point, width: length, height: length, angle });

test('toLocalPoint inverts toImagePoint', () => {
  fc.assert(
    fc.property(box, point, (frame, localPoint) => {
      const { x, y } = toLocalPoint(frame, toImagePoint(frame, localPoint));
      expect(Math.hypot(x - localPoint.x, y - localPoint.y)).toBeLessThan(1e-6);
    }),
  );
});

test('a fitted box contains its points and touches at least one', () => {
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), angle, (points, boxAngle) => {
      const fittedBox = fitBox(points, boxAngle);
      const distances = points.map((each) => measurePointDistance(fittedBox, each));
      expect(Math.max(...distances)).toBeCloseTo(0);
    }),
  );
});

test('an axis and its reverse have no deviation', () => {
  fc.assert(
    fc.property(angle, (axis) => {
      expect(getAxisDeviation(axis + Math.PI, axis)).toBeCloseTo(0);
    }),
  );
});
