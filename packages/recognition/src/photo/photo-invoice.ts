import { convertToFractions, type Rect, type Size } from '@shipiao/documents';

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

/** Returns the clockwise rotation in [0, 360) that makes text at `angle` horizontal. */
function getCorrectionDegrees(angle: number): number {
  const hundredths = Math.round((-angle * 18_000) / Math.PI);
  return (((hundredths % 36_000) + 36_000) % 36_000) / 100;
}

export function toPhotoInvoice(invoice: FramedInvoice, imageSize: Size): PhotoInvoice {
  const { fields, confidence, reversedInvoice, frame, bounds } = invoice;
  const canvas = fitBox(getCorners(getImageBox(imageSize)), frame.angle);
  const toCanvasFractions = (rect: Rect): Rect =>
    convertToFractions(toLocalRect(canvas, toImageBox(frame, rect)), { ...canvas, x: 0, y: 0 });
  const crop = toCanvasFractions(bounds);
  const boxes = Object.fromEntries(
    Object.entries(invoice.boxes).map(([name, box]) => [
      name,
      { pageIndex: 0, ...convertToFractions(toCanvasFractions(box), crop) },
    ]),
  );
  const region = { rotationDegrees: getCorrectionDegrees(frame.angle), crop };
  return { fields, confidence, boxes, reversedInvoice, region };
}
