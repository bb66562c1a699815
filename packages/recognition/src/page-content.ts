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
