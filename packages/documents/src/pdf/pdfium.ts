import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

import { registerFallbackFont } from './fallback-font';
import { FONT_PATH } from '../font';

const WASM_PATH = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');

let pdfiumPromise: Promise<WrappedPdfiumModule> | undefined;

async function instantiatePdfium(): Promise<WrappedPdfiumModule> {
  const [wasm, font] = await Promise.all([readFile(WASM_PATH), readFile(FONT_PATH)]);
  const api = await init({
    wasmBinary: new Uint8Array(wasm).buffer,
    // An aborted instance (out of memory, failed assertion) has an inconsistent heap.
    onAbort: () => {
      pdfiumPromise = undefined;
    },
  });
  api.PDFiumExt_Init();
  registerFallbackFont(api, font);
  return api;
}

/** Returns this thread's PDFium instance. */
export function loadPdfium(): Promise<WrappedPdfiumModule> {
  pdfiumPromise ??= instantiatePdfium();
  return pdfiumPromise;
}
