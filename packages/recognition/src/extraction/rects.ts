import type { Rect } from '@shipiao/documents';

export function getRight(rect: Rect): number {
  return rect.x + rect.width;
}

export function getBottom(rect: Rect): number {
  return rect.y + rect.height;
}

export function getCenterX(rect: Rect): number {
  return rect.x + rect.width / 2;
}

export function getCenterY(rect: Rect): number {
  return rect.y + rect.height / 2;
}

export function createRect(edges: Record<'left' | 'top' | 'right' | 'bottom', number>): Rect {
  const { left, top, right, bottom } = edges;
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getBoundingRect(rects: readonly Rect[]): Rect {
  return createRect({
    left: Math.min(...rects.map((rect) => rect.x)),
    top: Math.min(...rects.map((rect) => rect.y)),
    right: Math.max(...rects.map(getRight)),
    bottom: Math.max(...rects.map(getBottom)),
  });
}

export function containsCenter(outer: Rect, inner: Rect): boolean {
  const x = getCenterX(inner);
  const y = getCenterY(inner);
  return x >= outer.x && x <= getRight(outer) && y >= outer.y && y <= getBottom(outer);
}
