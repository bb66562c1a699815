import type { Size } from '@/components/use-measured-size';
import type { FieldBox } from '@shipiao/domain';

const TARGET_WIDTH_FRACTION = 0.7;
const MAX_HEIGHT_FRACTION = 0.45;
// Relative to the frame's width, so that a long receipt zooms as closely as a wide invoice.
const MAX_ZOOM = 4;

export interface Rect extends Size {
  left: number;
  top: number;
}

/** Maps a point of the unzoomed frame to `point * scale + offset`. */
export interface PreviewTransform {
  scale: number;
  offsetX: number;
  offsetY: number;
}

export const IDENTITY_TRANSFORM: PreviewTransform = { scale: 1, offsetX: 0, offsetY: 0 };

/** Returns the area that a page occupies when all of it is shown, centered in `frame`. */
export function getPageRect(frame: Size, aspectRatio: number): Rect {
  const width = Math.min(frame.width, frame.height * aspectRatio);
  const height = width / aspectRatio;
  return { left: (frame.width - width) / 2, top: (frame.height - height) / 2, width, height };
}

export function getBoxRect(page: Rect, box: FieldBox): Rect {
  return {
    left: page.left + box.x * page.width,
    top: page.top + box.y * page.height,
    width: box.width * page.width,
    height: box.height * page.height,
  };
}

/** On one axis, centers the scaled point `center` as far as the page still covers the frame. */
function getOffset(frameLength: number, pageLength: number, center: number, scale: number): number {
  const pageCenteringOffset = (frameLength / 2) * (1 - scale);
  const maxShift = Math.max(0, (pageLength * scale - frameLength) / 2);
  const shift = (frameLength / 2 - center) * scale;
  return pageCenteringOffset + Math.min(maxShift, Math.max(-maxShift, shift));
}

/** Returns the transform that enlarges `target` for reading and moves it toward the center. */
export function getZoomTransform(frame: Size, page: Rect, target: Rect): PreviewTransform {
  const scale = Math.max(
    1,
    Math.min(
      (TARGET_WIDTH_FRACTION * frame.width) / target.width,
      (MAX_HEIGHT_FRACTION * frame.height) / target.height,
      (MAX_ZOOM * frame.width) / page.width,
    ),
  );
  return {
    scale,
    offsetX: getOffset(frame.width, page.width, target.left + target.width / 2, scale),
    offsetY: getOffset(frame.height, page.height, target.top + target.height / 2, scale),
  };
}

export function transformRect(rect: Rect, { scale, offsetX, offsetY }: PreviewTransform): Rect {
  return {
    left: rect.left * scale + offsetX,
    top: rect.top * scale + offsetY,
    width: rect.width * scale,
    height: rect.height * scale,
  };
}

export function padRect({ left, top, width, height }: Rect, padding: number): Rect {
  return {
    left: left - padding,
    top: top - padding,
    width: width + 2 * padding,
    height: height + 2 * padding,
  };
}
