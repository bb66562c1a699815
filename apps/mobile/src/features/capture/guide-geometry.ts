import type { Size } from '@/components/use-measured-size';

export const GUIDE_SHAPES = ['invoice', 'receipt'] as const;

export type GuideShape = (typeof GUIDE_SHAPES)[number];

const ASPECT_RATIOS: Record<GuideShape, number> = { invoice: 5 / 3, receipt: 2 / 5 };
const MARGIN = 20;
// Leaves room for the hint below the window.
const VERTICAL_MARGIN = 44;

/** Returns the largest window of `shape` that fits in `frame` with its margins. */
export function getGuideSize(frame: Size, shape: GuideShape): Size {
  const aspectRatio = ASPECT_RATIOS[shape];
  const width = Math.max(
    0,
    Math.min(frame.width - 2 * MARGIN, (frame.height - 2 * VERTICAL_MARGIN) * aspectRatio),
  );
  return { width, height: width / aspectRatio };
}
