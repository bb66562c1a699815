import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MIN_IMAGE_SIDE, sampleBox } from './image-sampler';
import { getImageBox } from './oriented-box';

function createImage(side: number, getColor: (x: number, y: number) => number[]) {
  const pixels = Array.from({ length: side ** 2 }, (_, index) =>
    getColor(index % side, Math.floor(index / side)),
  );
  return { data: Uint8Array.from(pixels.flat()), width: side, height: side };
}

test.each([1, 4])('sampling every %i pixels yields blue, green and red planes', (step) => {
  const image = createImage(8, () => [255, 255, 0]);
  const box = { ...getImageBox(image), width: step, height: step };
  expect([...sampleBox(image, box, { width: 1, height: 1 }).data]).toEqual([-1, 1, 1]);
});

test('a box that points downwards puts the top of the image on the left', () => {
  const image = createImage(8, (_, y) => Array(3).fill(y < 4 ? 0 : 255));
  const box = { ...getImageBox(image), angle: Math.PI / 2 };
  expect([...sampleBox(image, box, { width: 2, height: 2 }).data.slice(0, 4)]).toEqual([
    -1, 1, -1, 1,
  ]);
});

test('a thin stroke survives strong downscaling', () => {
  const image = createImage(16, (x) => Array(3).fill(x === 4 ? 0 : 255));
  const { data } = sampleBox(image, getImageBox(image), { width: 4, height: 4 });
  expect(Math.min(...data)).toBeCloseTo(0.5);
});

test('a box beyond the edges repeats the edge pixels', () => {
  const image = createImage(MIN_IMAGE_SIDE, () => [255, 255, 255]);
  const coordinate = fc.integer({ min: -30, max: 30 });
  const length = fc.integer({ min: 1, max: 40 });
  const box = fc.record({
    center: fc.record({ x: coordinate, y: coordinate }),
    width: length,
    height: length,
    angle: coordinate,
  });
  fc.assert(
    fc.property(box, (region) => {
      expect(new Set(sampleBox(image, region, { width: 4, height: 4 }).data)).toEqual(new Set([1]));
    }),
  );
});
