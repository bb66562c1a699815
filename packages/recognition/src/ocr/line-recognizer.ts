import { decodeGreedy, decodeWithAlphabet, type DecodedSymbol } from './ctc';
import { applyFilters } from './image-filters';
import { sampleBox } from './image-sampler';
import { toLocalRect, type OrientedBox } from './oriented-box';

import type { OcrModels } from './models';
import type { RecognizedLine, RegionOptions, TextLine } from '../page-content';
import type { RasterImage, Rect } from '@shipiao/documents';

const TRAINED_INPUT_HEIGHT = 48;
/** The recognizer emits one time step for this many input columns. */
const STEP_WIDTH = 8;
const MIN_INPUT_WIDTH = 32;
const MAX_INPUT_WIDTH = 2048;
/** Upper bounds of a character's width, as fractions of the box height. */
const FULL_WIDTH_RATIO = 0.9;
const HALF_WIDTH_RATIO = 0.6;
const MIN_LEGIBLE_CONFIDENCE = 0.85;

/** A single character is recognized confidently in any direction, so it proves nothing. */
export function isLegible({ characters, confidence }: TextLine): boolean {
  return characters.length > 1 && confidence >= MIN_LEGIBLE_CONFIDENCE;
}

function getInputWidth(box: OrientedBox, widthScale: number): number {
  const width = (box.width / Math.max(box.height, 1)) * TRAINED_INPUT_HEIGHT * widthScale;
  const alignedWidth = Math.ceil(width / STEP_WIDTH) * STEP_WIDTH;
  return Math.min(Math.max(alignedWidth, MIN_INPUT_WIDTH), MAX_INPUT_WIDTH);
}

function createTextLine(symbols: readonly DecodedSymbol[], box: Rect): TextLine {
  const centers = symbols.map(({ position }) => box.x + position * box.width);
  const characters = symbols.map(({ text, confidence }, index) => {
    const center = centers[index] ?? box.x;
    const maxWidth = box.height * (/[ -~]/.test(text) ? HALF_WIDTH_RATIO : FULL_WIDTH_RATIO);
    const leftLimit = ((centers[index - 1] ?? -Infinity) + center) / 2;
    const rightLimit = ((centers[index + 1] ?? Infinity) + center) / 2;
    return {
      text,
      left: Math.max(center - maxWidth / 2, leftLimit, box.x),
      right: Math.min(center + maxWidth / 2, rightLimit, box.x + box.width),
      confidence,
    };
  });
  const confidenceSum = characters.reduce((sum, { confidence }) => sum + confidence, 0);
  return {
    text: characters.map(({ text }) => text).join(''),
    box,
    confidence: confidenceSum / Math.max(characters.length, 1),
    characters,
  };
}

/** Recognizes the text line in `box`. The result is in the local coordinates of `frame`. */
export async function recognizeBox(
  { recognizer, vocabulary }: OcrModels,
  image: RasterImage,
  frame: OrientedBox,
  box: OrientedBox,
  options: RegionOptions = {},
): Promise<RecognizedLine> {
  const { widthScale = 1, inputHeight = TRAINED_INPUT_HEIGHT } = options;
  const size = { width: getInputWidth(box, widthScale), height: inputHeight };
  const input = sampleBox(image, box, size);
  applyFilters(input, options);
  const output = { steps: await recognizer.runInference(input), vocabulary };
  const rect = toLocalRect(frame, box);
  return {
    ...createTextLine(decodeGreedy(output), rect),
    decodeWithAlphabet: (alphabet) => createTextLine(decodeWithAlphabet(output, alphabet), rect),
  };
}
