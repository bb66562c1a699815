import fc from 'fast-check';
import { expect, it } from 'vitest';

import { getBoxRect, getPageRect, getZoomTransform, transformRect } from './preview-geometry';

const FRAME = { width: 360, height: 220 };
const ROUNDING_TOLERANCE = 1e-6;

function zoomTo(box, aspectRatio = 5 / 3) {
  const page = getPageRect(FRAME, aspectRatio);
  const target = getBoxRect(page, box);
  const transform = getZoomTransform(FRAME, page, target);
  return { page: transformRect(page, transform), target: transformRect(target, transform) };
}

it('enlarges a field to 70% of the frame width', () => {
  const { target } = zoomTo({ x: 0.6, y: 0.1, width: 0.25, height: 0.04 });

  expect(target.width).toBeCloseTo(0.7 * FRAME.width);
});

it('enlarges the page to at most four frame widths', () => {
  const { page } = zoomTo({ x: 0.6, y: 0.1, width: 0.02, height: 0.02 });

  expect(page.width).toBeCloseTo(4 * FRAME.width);
});

it('keeps the whole field inside the frame', () => {
  const fraction = fc.double({ min: 0, max: 0.5, noNaN: true });
  const boxes = fc.record({ x: fraction, y: fraction, width: fraction, height: fraction });
  fc.assert(
    fc.property(boxes, fc.double({ min: 0.2, max: 4, noNaN: true }), (box, aspectRatio) => {
      const { left, top, width, height } = zoomTo(box, aspectRatio).target;
      const margins = [left, top, FRAME.width - left - width, FRAME.height - top - height];
      expect(Math.min(...margins)).toBeGreaterThan(-ROUNDING_TOLERANCE);
    }),
  );
});
