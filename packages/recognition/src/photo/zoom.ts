import { createRect, getBottom, getBoundingRect, getRight } from '../extraction/rects';
import { toImageBox } from '../ocr/oriented-box';

import type { OcrEngine, OcrPage } from '../ocr';
import type { RasterImage, Rect } from '@shipiao/documents';

// Heights of a typical line's box, in detector pixels.
/** Below this height the detector starts to miss and to merge lines. */
const MIN_DETECTED_LINE_HEIGHT = 17;
const MIN_DETECTED_TITLE_HEIGHT = 30;
const ZOOMED_LINE_HEIGHT = 26;

/** Fewer boxes may be only the title and number of an invoice whose other text is too small. */
const MIN_BOX_COUNT = 16;
/** In line heights. Covers text that was too small or too faint to be detected. */
const ZOOM_MARGIN = 7;
const MIN_ZOOM_FACTOR = 1.2;

/** Returns the part of `page` that contains text, with a margin in line heights. */
export function getTextBounds({ frame, boxes, lineHeight }: OcrPage, marginLines: number): Rect {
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

/** Detects the text of `page` again: upright, without its surroundings, and larger if small. */
export function zoomToText(engine: OcrEngine, image: RasterImage, page: OcrPage): Promise<OcrPage> {
  return engine.openPage(image, {
    region: toImageBox(page.frame, getTextBounds(page, ZOOM_MARGIN)),
    minDetectionScale: ZOOMED_LINE_HEIGHT / page.lineHeight,
  });
}

function hasSmallText({ boxes, lineHeight, detectionScale }: OcrPage): boolean {
  const minHeight =
    boxes.length < MIN_BOX_COUNT ? MIN_DETECTED_TITLE_HEIGHT : MIN_DETECTED_LINE_HEIGHT;
  return lineHeight * detectionScale < minHeight;
}

/** Opens a photo at a resolution that suits the size of its text. */
export async function openPhoto(engine: OcrEngine, image: RasterImage): Promise<OcrPage> {
  const page = await engine.openPage(image);
  if (!hasSmallText(page)) return page;
  // The boxes found so far may be only the largest lines, so they do not bound the text yet.
  const enlargedPage = await engine.openPage(image, { minDetectionScale: Infinity });
  const { width, height } = getTextBounds(enlargedPage, ZOOM_MARGIN);
  const canZoom = image.width * image.height > MIN_ZOOM_FACTOR ** 2 * width * height;
  return hasSmallText(enlargedPage) && canZoom
    ? zoomToText(engine, image, enlargedPage)
    : enlargedPage;
}
