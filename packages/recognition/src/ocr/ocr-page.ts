import { sampleBox } from './image-sampler';
import { recognizeBox } from './line-recognizer';
import { findPageAngle } from './orientation';
import { fitBox, getCorners, getImageBox, toLocalRect, type OrientedBox } from './oriented-box';
import { decodeQrCodes } from './qr-decoder';
import { createRegionReader } from './region-reader';
import { alignDetections, detectText } from './text-detector';

import type { OcrModels } from './models';
import type { RegionReader, TextLine } from '../page-content';
import type { RasterImage, Rect } from '@shipiao/documents';

export interface PageOptions {
  /** The part of the image to open. Defaults to the whole image. */
  region?: OrientedBox;
  /** The longer side of `region` in the detector's input, in pixels. */
  detectionSize?: number;
}

/** An upright, deskewed view of an image. Lines are detected, but recognized only on request. */
export interface OcrPage extends RegionReader {
  /** The page's position in the image. Page coordinates are local to this box. */
  frame: OrientedBox;
  /** The detected lines, from top to bottom. */
  boxes: Rect[];
  /** Recognizes the given elements of `boxes`, leaving out those without text. */
  recognizeBoxes(boxes: readonly Rect[]): Promise<TextLine[]>;
  decodeQrCodes(): Promise<string[]>;
}

const DEFAULT_DETECTION_SIZE = 960;
const FIRST_PASS_HEIGHT_RATIO = 0.85;
const FIRST_PASS_OPTIONS = {
  inputHeight: 32,
  normalizeContrast: true,
  widthScale: FIRST_PASS_HEIGHT_RATIO,
} as const;
const QR_SEARCH_SIZE = 1400;

export async function openPage(
  models: OcrModels,
  image: RasterImage,
  { region = getImageBox(image), detectionSize = DEFAULT_DETECTION_SIZE }: PageOptions = {},
): Promise<OcrPage> {
  const longerSide = Math.max(region.width, region.height);
  const detections = await detectText(models.detector, image, region, detectionSize / longerSide);
  const angle = await findPageAngle(
    models,
    image,
    detections.map(({ box }) => box),
  );
  const frame = fitBox(getCorners(region), angle);
  const lineBoxes = alignDetections(detections, angle);
  const heights = lineBoxes.map(({ height }) => height).sort((first, second) => first - second);
  const lineHeight = heights[heights.length >> 1] ?? frame.height;
  const boxesByRect = new Map(lineBoxes.map((box) => [toLocalRect(frame, box), box]));
  return {
    ...createRegionReader(models, image, { frame, lineBoxes, lineHeight }),
    frame,
    boxes: [...boxesByRect.keys()].sort((first, second) => first.y - second.y),
    async recognizeBoxes(rects) {
      const lines: TextLine[] = [];
      for (const rect of rects) {
        const box = boxesByRect.get(rect);
        if (!box) continue;
        const trimmedBox = { ...box, height: box.height * FIRST_PASS_HEIGHT_RATIO };
        const line = await recognizeBox(models, image, frame, trimmedBox, FIRST_PASS_OPTIONS);
        lines.push({
          text: line.text,
          confidence: line.confidence,
          characters: line.characters,
          box: rect,
        });
      }
      return lines.filter(({ text }) => text.trim() !== '');
    },
    decodeQrCodes() {
      const scale = Math.min(QR_SEARCH_SIZE / longerSide, 2);
      const width = Math.ceil(region.width * scale);
      const height = Math.ceil(region.height * scale);
      return decodeQrCodes(sampleBox(image, region, { width, height }));
    },
  };
}
