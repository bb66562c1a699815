import { recognizeBox } from './line-recognizer';
import { toImageBox, toLocalRect, type OrientedBox } from './oriented-box';
import { alignDetection, detectText } from './text-detector';

import type { OcrModels } from './models';
import type { RecognizedLine, RegionOptions, RegionReader } from '../page-content';
import type { Point, RasterImage, Rect } from '@shipiao/documents';

export type AreaPredicate = (imagePoint: Point) => boolean;

/** A page's position in its image, with the boxes of its lines in image coordinates. */
export interface PageGeometry {
  frame: OrientedBox;
  lineBoxes: OrientedBox[];
  /** The median height of `lineBoxes`. */
  lineHeight: number;
  isInArea: AreaPredicate;
}

/** A typical line's height in the detector's input when a region is detected again. */
const REGION_LINE_HEIGHT = 32;
const MAX_REGION_PIXEL_COUNT = 640 * 640;

/** Returns the intersection over union of the vertical extents, times the horizontal overlap. */
function measureLineOverlap(line: Rect, rect: Rect): number {
  const width = Math.min(line.x + line.width, rect.x + rect.width) - Math.max(line.x, rect.x);
  const height = Math.min(line.y + line.height, rect.y + rect.height) - Math.max(line.y, rect.y);
  if (width <= 0 || height <= 0) return 0;
  return (width * height) / (line.height + rect.height - height);
}

/** Restores the slope that `toLocalRect` dropped from the detected line under `rect`. */
function followLineSlope({ frame, lineBoxes }: PageGeometry, rect: Rect): OrientedBox {
  let best = { box: toImageBox(frame, rect), overlap: 0 };
  for (const lineBox of lineBoxes) {
    const line = toLocalRect(frame, lineBox);
    const overlap = measureLineOverlap(line, rect);
    if (overlap <= best.overlap) continue;
    const centerDistance = rect.x + rect.width / 2 - (line.x + line.width / 2);
    const y = rect.y + centerDistance * Math.sin(lineBox.angle - frame.angle);
    best = { box: { ...toImageBox(frame, { ...rect, y }), angle: lineBox.angle }, overlap };
  }
  return best.box;
}

async function recognizeRegion(
  models: OcrModels,
  image: RasterImage,
  { frame, lineHeight, isInArea }: PageGeometry,
  rect: Rect,
  options?: RegionOptions,
): Promise<RecognizedLine[]> {
  if (rect.width <= 0 || rect.height <= 0) return [];
  const maxScale = Math.sqrt(MAX_REGION_PIXEL_COUNT / (rect.width * rect.height));
  const scale = Math.min(REGION_LINE_HEIGHT / lineHeight, maxScale);
  const region = toImageBox(frame, rect);
  const detections = await detectText(models.detector, image, region, scale, options);
  const boxes = detections
    .flatMap((detection) => alignDetection(detection, frame.angle) ?? [])
    .filter((box) => isInArea(box.center));
  const lines = await Promise.all(
    boxes.map((box) => recognizeBox(models, image, frame, box, options)),
  );
  return lines.filter(({ text }) => text.trim() !== '');
}

type RegionRequest<Result> = (rect: Rect, options?: RegionOptions) => Promise<Result>;

function memoizeRequests<Result>(request: RegionRequest<Result>): RegionRequest<Result> {
  const results = new Map<string, Promise<Result>>();
  return (rect, options) => {
    const key = JSON.stringify([rect, options]);
    const result = results.get(key) ?? request(rect, options);
    results.set(key, result);
    return result;
  };
}

/** Requests are memoized, because extraction runs again when more lines become available. */
export function createRegionReader(
  models: OcrModels,
  image: RasterImage,
  geometry: PageGeometry,
): RegionReader {
  return {
    recognizeLine: memoizeRequests((rect, options) =>
      recognizeBox(models, image, geometry.frame, followLineSlope(geometry, rect), options),
    ),
    recognizeRegion: memoizeRequests((rect, options) =>
      recognizeRegion(models, image, geometry, rect, options),
    ),
  };
}
