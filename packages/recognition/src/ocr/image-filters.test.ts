import { expect, test } from 'vitest';

import { applyFilters } from './image-filters';

const WIDTH = 100;

function createRow(getValue: (x: number, planeIndex: number) => number) {
  const data = new Float32Array(3 * WIDTH).map((_, index) =>
    getValue(index % WIDTH, Math.floor(index / WIDTH)),
  );
  return { data, width: WIDTH, height: 1 };
}

test('normalizing contrast makes faint ink black and its paper white', () => {
  const image = createRow((x) => (x % 5 === 0 ? 0.2 : 0.6));
  applyFilters(image, { normalizeContrast: true });
  expect(image.data[0]).toBeCloseTo(-1, 1);
  expect(image.data[1]).toBeCloseTo(1, 1);
});

test('normalizing contrast keeps the ink at the lit end of a shaded line', () => {
  const image = createRow((x) => (x < 80 ? -0.2 : 0.8) - (x % 5 === 0 ? 0.4 : 0));
  applyFilters(image, { normalizeContrast: true });
  expect(image.data[91] - image.data[90]).toBeGreaterThan(0.4);
});

test('the red channel hides a red stamp', () => {
  const image = createRow((x, planeIndex) => (x < 50 && planeIndex !== 2 ? -1 : 1));
  applyFilters(image, { channel: 'red' });
  expect(new Set(image.data)).toEqual(new Set([1]));
});
