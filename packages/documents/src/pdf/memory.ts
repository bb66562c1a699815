import { DocumentError } from '../errors';

import type { WrappedPdfiumModule } from '@embedpdf/pdfium';

export type Pdfium = WrappedPdfiumModule;

/** The size of a pointer, int, long or float in 32-bit WebAssembly. */
export const WORD_BYTES = 4;

export function allocateMemory(api: Pdfium, byteCount: number): number {
  const pointer = api.pdfium.wasmExports.malloc(byteCount);
  if (pointer === 0) {
    throw new DocumentError('file_too_large', `Cannot allocate ${byteCount} bytes for the PDF.`);
  }
  return pointer;
}

export function freeMemory(api: Pdfium, pointer: number): void {
  api.pdfium.wasmExports.free(pointer);
}

export function withMemory<Result>(
  api: Pdfium,
  byteCount: number,
  callback: (pointer: number) => Result,
): Result {
  const pointer = allocateMemory(api, byteCount);
  try {
    return callback(pointer);
  } finally {
    freeMemory(api, pointer);
  }
}

// Heap views are looked up on every access because growing the heap detaches the previous ones.

export function readBytes(api: Pdfium, pointer: number, byteCount: number): Uint8Array {
  return api.pdfium.HEAPU8.slice(pointer, pointer + byteCount);
}

export function writeBytes(api: Pdfium, pointer: number, bytes: Uint8Array): void {
  api.pdfium.HEAPU8.set(bytes, pointer);
}

/** Reads member `index` of a struct of floats. */
export function readFloat(api: Pdfium, pointer: number, index: number): number {
  return api.pdfium.HEAPF32[pointer / WORD_BYTES + index] ?? 0;
}
