import { createRect, getBottom, getRight } from '../extraction/rects';
import {
  fitBox,
  getCorners,
  getImageBox,
  toImageBox,
  toLocalRect,
  type OrientedBox,
} from '../ocr/oriented-box';

import type { ExtractedInvoice } from '../extraction';
import type { PageRegion, RecognizedInvoice } from '../recognized-invoice';
import type { Rect, Size } from '@shipiao/documents';

export interface PhotoInvoice extends Omit<RecognizedInvoice, 'location'> {
  /** The upright view of the invoice. `boxes` are fractions of it. */
  region: Omit<PageRegion, 'pageIndex'>;
}

/** An invoice whose boxes are local to `frame`. */
export interface FramedInvoice extends ExtractedInvoice {
  frame: OrientedBox;
  /** The part of the frame that shows the invoice. */
  bounds: Rect;
}

function toFractions(rect: Rect, container: Rect): Rect {
  const clamp = (fraction: number): number => Math.min(Math.max(fraction, 0), 1);
  return createRect({
    left: clamp((rect.x - container.x) / container.width),
    top: clamp((rect.y - container.y) / container.height),
    right: clamp((getRight(rect) - container.x) / container.width),
    bottom: clamp((getBottom(rect) - container.y) / container.height),
  });
}

/** Returns the clockwise rotation in [0, 360) that makes text at `angle` horizontal. */
function getCorrectionDegrees(angle: number): number {
  const hundredths = Math.round((-angle * 18_000) / Math.PI);
  return (((hundredths % 36_000) + 36_000) % 36_000) / 100;
}

export function toPhotoInvoice(invoice: FramedInvoice, imageSize: Size): PhotoInvoice {
  const { fields, confidence, reversedInvoice, frame, bounds } = invoice;
  const canvas = fitBox(getCorners(getImageBox(imageSize)), frame.angle);
  const toCanvasFractions = (rect: Rect): Rect =>
    toFractions(toLocalRect(canvas, toImageBox(frame, rect)), { ...canvas, x: 0, y: 0 });
  const crop = toCanvasFractions(bounds);
  const boxes = Object.fromEntries(
    Object.entries(invoice.boxes).map(([name, box]) => [
      name,
      { pageIndex: 0, ...toFractions(toCanvasFractions(box), crop) },
    ]),
  );
  const region = { rotationDegrees: getCorrectionDegrees(frame.angle), crop };
  return { fields, confidence, boxes, reversedInvoice, region };
}
