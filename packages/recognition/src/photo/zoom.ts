import { createRect, getBottom, getBoundingRect, getRight } from '../extraction/rects';
import { toImageBox } from '../ocr/oriented-box';

import type { OcrEngine, OcrPage } from '../ocr';
import type { RasterImage, Rect } from '@shipiao/documents';

// Heights of a typical line's box, in detector pixels.
/** Below this height the detector starts to miss and to merge lines. */
const MIN_DETECTED_LINE_HEIGHT = 15;
const ZOOMED_LINE_HEIGHT = 26;
/** In line heights. Covers QR codes, stamps and text that was too small to be detected. */
const TEXT_MARGIN = 5;
const MIN_ZOOM_FACTOR = 1.2;

/** Returns the part of `page` that contains text. */
export function getTextBounds(
  { frame, boxes, lineHeight }: OcrPage,
  marginLines: number = TEXT_MARGIN,
): Rect {
  if (boxes.length === 0) return { x: 0, y: 0, width: frame.width, height: frame.height };
  const bounds = getBoundingRect(boxes);
  const margin = marginLines * lineHeight;
  return createRect({
    left: Math.max(bounds.x - margin, 0),
    top: Math.max(bounds.y - margin, 0),
    right: Math.min(getRight(bounds) + margin, frame.width),
    bottom: Math.min(getBottom(bounds) + margin, frame.height),
  });
}

/** Detects the text of `page` again: upright, without its surroundings and, if it is small, larger. */
export function zoomToText(engine: OcrEngine, image: RasterImage, page: OcrPage): Promise<OcrPage> {
  return engine.openPage(image, {
    region: toImageBox(page.frame, getTextBounds(page)),
    minDetectionScale: ZOOMED_LINE_HEIGHT / page.lineHeight,
  });
}

/** Opens a photo at a resolution that suits the size of its text. */
export async function openPhoto(engine: OcrEngine, image: RasterImage): Promise<OcrPage> {
  const hasSmallText = (page: OcrPage): boolean =>
    page.lineHeight * page.detectionScale < MIN_DETECTED_LINE_HEIGHT;
  const page = await engine.openPage(image);
  if (!hasSmallText(page)) return page;
  // The boxes found so far may be only the largest lines, so they do not bound the text yet.
  const enlargedPage = await engine.openPage(image, { minDetectionScale: Infinity });
  const { width, height } = getTextBounds(enlargedPage);
  const canZoom = image.width * image.height > MIN_ZOOM_FACTOR ** 2 * width * height;
  return hasSmallText(enlargedPage) && canZoom
    ? zoomToText(engine, image, enlargedPage)
    : enlargedPage;
}
