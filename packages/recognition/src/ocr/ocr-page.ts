import { isLegible, recognizeBox } from './line-recognizer';
import { findOtherAngles, findPageAngle } from './orientation';
import {
  fitBox,
  getCorners,
  getImageBox,
  measurePointDistance,
  toImageBox,
  toLocalRect,
  type OrientedBox,
} from './oriented-box';
import { decodeQrCodes } from './qr-decoder';
import { createRegionReader, type AreaPredicate } from './region-reader';
import { alignDetection, detectText, getDetectionScale, type Detection } from './text-detector';

import type { OcrModels } from './models';
import type { RegionOptions, RegionReader, TextLine } from '../page-content';
import type { RasterImage, Rect } from '@shipiao/documents';

export interface PageOptions {
  /** The part of the image to open. Defaults to the whole image. */
  region?: OrientedBox;
  /** Raises the resolution of detection, as far as the memory limit allows. */
  minDetectionScale?: number;
}

/** An upright, deskewed view of an image. Lines are detected, but recognized only on request. */
export interface OcrPage extends RegionReader {
  /** The page's position in the image. Page coordinates are local to this box. */
  frame: OrientedBox;
  /** The detected lines, from top to bottom. */
  boxes: Rect[];
  /** The median height of `boxes`, or 0 if there are none. */
  lineHeight: number;
  /** Detector pixels per image pixel. */
  detectionScale: number;
  /** Returns an element of `boxes` in image coordinates, with its own slope. */
  getLineBox(box: Rect): OrientedBox;
  isRecognized(box: Rect): boolean;
  /**
   * Recognizes elements of `boxes`, each at most once, and leaves out those without text. A
   * `widthScale` below 1 saves time on wide glyphs such as Han characters, but drops narrow digits.
   */
  recognizeBoxes(boxes: readonly Rect[], widthScale?: number): Promise<TextLine[]>;
  /** Lets idle threads start on the first of `boxes`. It never changes a result. */
  prefetchBoxes(boxes: readonly Rect[], widthScale?: number): void;
  decodeQrCodes(): Promise<string[]>;
  /** Returns a page that sees only the text and QR codes in an area of the image. */
  restrictTo(isInArea: AreaPredicate): OcrPage;
  /** Opens a page for each other reading direction among the lines that proved illegible. */
  openRotatedPages(): Promise<OcrPage[]>;
}

interface Scan {
  models: OcrModels;
  image: RasterImage;
  region: OrientedBox;
  detectionScale: number;
  detections: Detection[];
}

interface LineEntry {
  detection: Detection;
  lineBox: OrientedBox;
  /** Started recognitions by `widthScale`, including prefetched ones that are never requested. */
  recognitions: Map<number, Promise<TextLine>>;
  /** The first recognition that was requested. */
  line?: TextLine;
}

/** A second line keeps a thread busy while the caller waits for a long line on another. */
const PREFETCH_COUNT_PER_THREAD = 2;
/** Trimming a box's padding leaves more of the 32 input rows to the glyphs. */
const FIRST_PASS_HEIGHT_RATIO = 0.85;
const FIRST_PASS_OPTIONS: RegionOptions = {
  inputHeight: 32,
  normalizeContrast: true,
};

function createPage(scan: Scan, angle: number, isInArea: AreaPredicate = () => true): OcrPage {
  const { models, image, detectionScale } = scan;
  const frame = fitBox(getCorners(scan.region), angle);
  const entries = new Map<Rect, LineEntry>();
  for (const detection of scan.detections) {
    const lineBox = alignDetection(detection, angle);
    if (lineBox && isInArea(lineBox.center))
      entries.set(toLocalRect(frame, lineBox), { detection, lineBox, recognitions: new Map() });
  }
  const boxes = [...entries.keys()].sort((first, second) => first.y - second.y);
  const heights = boxes.map(({ height }) => height).sort((first, second) => first - second);
  const lineHeight = heights[Math.floor(heights.length / 2)] ?? 0;
  const getLineBox = (box: Rect): OrientedBox =>
    entries.get(box)?.lineBox ?? toImageBox(frame, box);
  const geometry = { frame, lineBoxes: boxes.map(getLineBox), lineHeight, isInArea };

  async function recognizeFirstPass(box: Rect, widthScale: number): Promise<TextLine> {
    const trimmedBox = { ...getLineBox(box), height: box.height * FIRST_PASS_HEIGHT_RATIO };
    const line = await recognizeBox(models, image, frame, trimmedBox, {
      ...FIRST_PASS_OPTIONS,
      widthScale: widthScale * FIRST_PASS_HEIGHT_RATIO,
    });
    // A plain copy releases the model output, which takes about 1 MB per line.
    return { text: line.text, confidence: line.confidence, characters: line.characters, box };
  }

  function getEntry(box: Rect): LineEntry {
    const entry = entries.get(box);
    if (!entry) throw new RangeError(`Box at (${box.x}, ${box.y}) is not in page.boxes`);
    return entry;
  }

  function startRecognition(box: Rect, widthScale: number): Promise<TextLine> {
    const { recognitions } = getEntry(box);
    const recognition = recognitions.get(widthScale) ?? recognizeFirstPass(box, widthScale);
    recognitions.set(widthScale, recognition);
    return recognition;
  }

  async function requestLine(box: Rect, widthScale: number): Promise<TextLine> {
    const entry = getEntry(box);
    entry.line ??= await startRecognition(box, widthScale);
    return entry.line;
  }

  return {
    ...createRegionReader(models, image, geometry),
    frame,
    boxes,
    lineHeight,
    detectionScale,
    getLineBox,
    isRecognized: (box) => entries.get(box)?.line !== undefined,
    async recognizeBoxes(selectedBoxes, widthScale = 1) {
      const lines = await Promise.all(selectedBoxes.map((box) => requestLine(box, widthScale)));
      return lines.filter(({ text }) => text.trim() !== '');
    },
    prefetchBoxes(upcomingBoxes, widthScale = 1) {
      const { concurrency } = models.recognizer;
      if (concurrency === 1) return;
      const nextBoxes = upcomingBoxes
        .filter((box) => !getEntry(box).line)
        .slice(0, PREFETCH_COUNT_PER_THREAD * concurrency);
      void Promise.allSettled(nextBoxes.map((box) => startRecognition(box, widthScale)));
    },
    decodeQrCodes: () => decodeQrCodes(image, geometry),
    restrictTo: (isInSmallerArea) => createPage(scan, angle, isInSmallerArea),
    openRotatedPages() {
      const explainedDetections = [...entries.values()]
        .filter(({ line }) => !line || isLegible(line))
        .map(({ detection }) => detection);
      return openRotatedPages(scan, angle, explainedDetections);
    },
  };
}

async function openRotatedPages(
  scan: Scan,
  pageAngle: number,
  explainedDetections: readonly Detection[],
): Promise<OcrPage[]> {
  const { models, image } = scan;
  const isUnexplained = ({ box }: Detection): boolean =>
    explainedDetections.every((explained) => measurePointDistance(explained.box, box.center) > 0);
  const unexplainedDetections = scan.detections.filter(isUnexplained);
  const pages: OcrPage[] = [];
  for (const angle of await findOtherAngles(models, image, unexplainedDetections, pageAngle)) {
    // The detector merges closely spaced lines that run vertically, so it runs again upright.
    const region = fitBox(getCorners(scan.region), angle);
    const detectionScale = getDetectionScale(region, scan.detectionScale);
    const detections = await detectText(models.detector, image, region, detectionScale);
    pages.push(
      createPage({ ...scan, detectionScale, detections: detections.filter(isUnexplained) }, angle),
    );
  }
  return pages;
}

export async function openPage(
  models: OcrModels,
  image: RasterImage,
  { region = getImageBox(image), minDetectionScale = 0 }: PageOptions = {},
): Promise<OcrPage> {
  const detectionScale = getDetectionScale(region, minDetectionScale);
  const detections = await detectText(models.detector, image, region, detectionScale);
  const angle = (await findPageAngle(models, image, detections)) ?? region.angle;
  return createPage({ models, image, region, detectionScale, detections }, angle);
}
