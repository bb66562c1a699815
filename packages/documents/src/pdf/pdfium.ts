import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

import { registerFallbackFont } from './fallback-font';
import { loadFontBytes } from '../font';

const WASM_PATH = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');

let pdfiumPromise: Promise<WrappedPdfiumModule> | undefined;

async function instantiatePdfium(): Promise<WrappedPdfiumModule> {
  const api = await init({
    wasmBinary: new Uint8Array(await readFile(WASM_PATH)).buffer,
    // An aborted instance (out of memory, failed assertion) has an inconsistent heap.
    onAbort: () => {
      pdfiumPromise = undefined;
    },
  });
  api.PDFiumExt_Init();
  registerFallbackFont(api, loadFontBytes());
  return api;
}

/** Returns this thread's PDFium instance. */
export function loadPdfium(): Promise<WrappedPdfiumModule> {
  pdfiumPromise ??= instantiatePdfium();
  return pdfiumPromise;
}
