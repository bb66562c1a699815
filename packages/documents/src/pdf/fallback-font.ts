import { allocateMemory, WORD_BYTES, writeBytes, type Pdfium } from './memory';

const FONT_HANDLE = 1;
const FACE_NAME = Buffer.from('NotoSerifSC\0');
const SYSFONTINFO_VERSION = 1;
const NULL_POINTER = 0;

// The FXFONT_*_CHARSET constants of fpdf_sysfontinfo.h.
const SHIFT_JIS_CHARSET = 128;
const GB2312_CHARSET = 134;
const BIG5_CHARSET = 136;
const CJK_CHARSETS = [SHIFT_JIS_CHARSET, GB2312_CHARSET, BIG5_CHARSET];

/**
 * Makes PDFium substitute `font` for Chinese fonts that a PDF does not embed. PDFium's built-in
 * fonts cover Latin text only.
 */
export function registerFallbackFont(api: Pdfium, font: Uint8Array): void {
  /** PDFium calls twice: with no buffer to get the size, then with a buffer of that size. */
  function fillBuffer(bytes: Uint8Array, buffer: number, bufferSize: number): number {
    if (buffer !== NULL_POINTER && bufferSize >= bytes.length) writeBytes(api, buffer, bytes);
    return bytes.length;
  }

  function mapFont(_self: number, _weight: number, _isItalic: number, charset: number): number {
    return CJK_CHARSETS.includes(charset) ? FONT_HANDLE : NULL_POINTER;
  }

  /** Table 0 stands for the whole file. */
  function getFontData(
    _self: number,
    _handle: number,
    table: number,
    buffer: number,
    bufferSize: number,
  ): number {
    return table === 0 ? fillBuffer(font, buffer, bufferSize) : 0;
  }

  /** PDFium caches faces by this name, so all substituted fonts share one copy of the file. */
  function getFaceName(_self: number, _handle: number, buffer: number, bufferSize: number): number {
    return fillBuffer(FACE_NAME, buffer, bufferSize);
  }

  const { addFunction, setValue } = api.pdfium;
  // The members of FPDF_SYSFONTINFO in declaration order. PDFium keeps the struct for its lifetime.
  const members = Object.values({
    version: SYSFONTINFO_VERSION,
    Release: NULL_POINTER,
    EnumFonts: NULL_POINTER,
    MapFont: addFunction(mapFont, 'iiiiiiii'),
    GetFont: NULL_POINTER,
    GetFontData: addFunction(getFontData, 'iiiiii'),
    GetFaceName: addFunction(getFaceName, 'iiiii'),
    GetFontCharset: addFunction(() => GB2312_CHARSET, 'iii'),
    DeleteFont: NULL_POINTER,
  });
  const fontInfo = allocateMemory(api, members.length * WORD_BYTES);
  members.forEach((member, index) => setValue(fontInfo + index * WORD_BYTES, member, 'i32'));
  api.FPDF_SetSystemFontInfo(fontInfo);
}
