import { getPageSize, type PageHandle } from './handles';
import { readFloat, withMemory, WORD_BYTES, type Pdfium } from './memory';
import { createPageRotationMatrix, multiplyMatrices, type Matrix, type Rect } from '../geometry';
import { createGlyph, type Glyph, type PageText } from '../paged-document';

/** Fits the largest output struct, FS_MATRIX. */
const SCRATCH_BYTES = 6 * WORD_BYTES;
const FPDF_TEXTRENDERMODE_INVISIBLE = 3;
const FIRST_CJK_CODE_POINT = 0x2e80;
const MAX_CODE_POINT = 0x10ffff;
const REPLACEMENT_CHARACTER = '\ufffd';

interface TextPageHandle {
  api: Pdfium;
  textPage: number;
  scratch: number;
  pageMatrix: Matrix;
}

/** Reads an FS_RECTF. In PDF user space y increases upwards, so `y` is the bottom edge. */
function readRect(api: Pdfium, pointer: number): Rect {
  const left = readFloat(api, pointer, 0);
  const top = readFloat(api, pointer, 1);
  const right = readFloat(api, pointer, 2);
  const bottom = readFloat(api, pointer, 3);
  return { x: left, y: bottom, width: right - left, height: top - bottom };
}

/** Maps user space to the displayed page: crop box origin, y downwards, then /Rotate. */
function getPageMatrix({ api, page }: PageHandle, scratch: number): Matrix {
  api.FPDF_GetPageBoundingBox(page, scratch);
  const box = readRect(api, scratch);
  return multiplyMatrices(
    [1, 0, 0, -1, -box.x, box.y + box.height],
    createPageRotationMatrix(box, api.FPDFPage_GetRotation(page) * 90),
  );
}

/** Reads an FS_MATRIX as the matrix of an em square with y downwards. */
function readEmMatrix(api: Pdfium, pointer: number, fontSize: number): Matrix {
  const readScaled = (member: number): number => readFloat(api, pointer, member) * fontSize;
  const [x, y] = [readFloat(api, pointer, 4), readFloat(api, pointer, 5)];
  return [readScaled(0), readScaled(1), -readScaled(2), -readScaled(3), x, y];
}

/** Returns the matrix from the character's em square to user space, and its advance in em. */
function measureCharacter(
  { api, textPage, scratch }: TextPageHandle,
  index: number,
  textObject: number,
): { matrix: Matrix; advanceEm: number } {
  const yPointer = scratch + Float64Array.BYTES_PER_ELEMENT;
  api.FPDFText_GetCharOrigin(textPage, index, scratch, yPointer);
  const x = api.pdfium.getValue(scratch, 'double');
  const y = api.pdfium.getValue(yPointer, 'double');

  const fontSize = api.FPDFText_GetFontSize(textPage, index);
  api.FPDFText_GetMatrix(textPage, index, scratch);
  const objectMatrix = readEmMatrix(api, scratch, fontSize);
  api.FPDFPageObj_GetMatrix(textObject, scratch);
  const matrixInForm = readEmMatrix(api, scratch, fontSize);
  api.FPDFText_GetLooseCharBox(textPage, index, scratch);
  const { width, height } = readRect(api, scratch);
  const getAdvanceEm = ([a, b]: Matrix): number =>
    Math.abs(Math.abs(a) >= Math.abs(b) ? width / a : height / b);

  // PDFium does not apply the matrix of an enclosing form XObject to the origin and box of an
  // /ActualText character. Chromium writes many Han characters as /ActualText.
  if (x === matrixInForm[4] && y === matrixInForm[5]) {
    return { matrix: objectMatrix, advanceEm: getAdvanceEm(matrixInForm) };
  }
  const [a, b, c, d] = objectMatrix;
  return { matrix: [a, b, c, d, x, y], advanceEm: getAdvanceEm(objectMatrix) };
}

function readGlyph(handle: TextPageHandle, index: number): Glyph | null {
  const { api, textPage, pageMatrix } = handle;
  const codePoint = api.FPDFText_GetUnicode(textPage, index);
  const isMapped = codePoint > 0 && codePoint <= MAX_CODE_POINT;
  const text = isMapped ? String.fromCodePoint(codePoint) : REPLACEMENT_CHARACTER;
  // PDFium generates spaces and line breaks between text objects.
  if (api.FPDFText_IsGenerated(textPage, index)) return null;
  // Invisible text is a scanner's own OCR result, which must not pass for exact text.
  const textObject = api.FPDFText_GetTextObject(textPage, index);
  if (api.FPDFTextObj_GetTextRenderMode(textObject) === FPDF_TEXTRENDERMODE_INVISIBLE) return null;

  const { matrix, advanceEm } = measureCharacter(handle, index, textObject);
  if (!Number.isFinite(advanceEm)) return null;
  return createGlyph(text, advanceEm, multiplyMatrices(matrix, pageMatrix));
}

function readGlyphs(handle: TextPageHandle): Glyph[] {
  const glyphs: Glyph[] = [];
  const characterCount = handle.api.FPDFText_CountChars(handle.textPage);
  for (let index = 0; index < characterCount; index += 1) {
    const glyph = readGlyph(handle, index);
    if (glyph === null) continue;
    const previous = glyphs.at(-1);
    // PDFium reports a character outside the Basic Multilingual Plane as two surrogates.
    if (previous && /^[\udc00-\udfff]/.test(glyph.text)) previous.text += glyph.text;
    else glyphs.push(glyph);
  }
  return glyphs;
}

function withTextPage<Result>(
  { api, page }: PageHandle,
  callback: (textPage: number) => Result,
): Result {
  const textPage = api.FPDFText_LoadPage(page);
  try {
    return callback(textPage);
  } finally {
    api.FPDFText_ClosePage(textPage);
  }
}

export function extractPageText(handle: PageHandle): PageText {
  const { api } = handle;
  const glyphs = withTextPage(handle, (textPage) =>
    withMemory(api, SCRATCH_BYTES, (scratch) =>
      readGlyphs({ api, textPage, scratch, pageMatrix: getPageMatrix(handle, scratch) }),
    ),
  );
  return { ...getPageSize(handle), glyphs };
}

/** Latin fonts are not checked, because every viewer and printer can substitute them. */
export function usesUnembeddedCjkFont(handle: PageHandle): boolean {
  const { api } = handle;
  return withTextPage(handle, (textPage) => {
    const characterCount = api.FPDFText_CountChars(textPage);
    for (let index = 0; index < characterCount; index += 1) {
      if (api.FPDFText_GetUnicode(textPage, index) < FIRST_CJK_CODE_POINT) continue;
      const font = api.FPDFTextObj_GetFont(api.FPDFText_GetTextObject(textPage, index));
      if (api.FPDFFont_GetIsEmbedded(font) === 0) return true;
    }
    return false;
  });
}
