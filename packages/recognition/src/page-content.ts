import type { Rect } from '@shipiao/documents';

/** One code point of a line, with its horizontal extent in page coordinates. */
export interface TextCharacter {
  text: string;
  left: number;
  right: number;
  confidence: number;
}

export interface TextLine {
  /** The concatenation of `characters`, not Unicode-normalized. */
  text: string;
  box: Rect;
  /** Mean character confidence; 1 for text taken from a PDF or OFD. */
  confidence: number;
  characters: TextCharacter[];
}

/** The input of field extraction. Coordinates are those of the upright, deskewed page. */
export interface PageContent {
  width: number;
  height: number;
  lines: TextLine[];
  qrPayloads: string[];
}

/** Image filters for a second recognition of a region. The default is the unfiltered image. */
export interface RegionOptions {
  /** `red` hides red stamps and red print; `green` darkens pale red print. */
  channel?: 'gray' | 'red' | 'green' | 'blue';
  /** Maps the region's darkest ink to black and its paper to white. */
  normalizeContrast?: boolean;
  /**
   * Joins broken strokes. `blur` smooths them; `dotMatrix` blurs more, normalizes contrast and
   * darkens the result, which turns slashed zeros into plain ones.
   */
  strokeFilter?: 'blur' | 'dotMatrix';
  /** The line's height in the recognizer's input. 32 takes a third less time than the default 48. */
  inputHeight?: 32 | 48;
  /** Horizontal stretch of the line. About 1.4 separates repeated digits. */
  widthScale?: number;
}

/** A recognized line with the model output behind it. */
export interface RecognizedLine extends TextLine {
  /** Decodes the line again, allowing only the characters in `alphabet`. Runs no inference. */
  decodeWithAlphabet(alphabet: string): TextLine;
}

/** Recognizes parts of a photographed page again. Boxes are in `PageContent` coordinates. */
export interface RegionReader {
  /** Recognizes `box` as a single line, following the slope of the detected line under it. */
  recognizeLine(box: Rect, options?: RegionOptions): Promise<RecognizedLine>;
  /** Detects the lines in `box` at a higher resolution and recognizes each of them. */
  recognizeRegion(box: Rect, options?: RegionOptions): Promise<RecognizedLine[]>;
}
