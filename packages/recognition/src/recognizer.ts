import { loadPdfium } from '@shipiao/documents';

import { recognizeFile, type RecognizeOptions } from './files/recognize-file';
import { createOcrEngine } from './ocr';

import type { ModelOptions } from './ocr/models';
import type { RecognizedInvoice } from './recognized-invoice';

export interface Recognizer {
  /**
   * Recognizes an image, PDF, OFD, XML or ZIP. Each file of a ZIP yields its own invoices; pass them
   * to `mergeInvoiceCopies`. Rejects with an error that satisfies `isFileError` if there are none.
   */
  recognize(bytes: Uint8Array, options?: RecognizeOptions): Promise<RecognizedInvoice[]>;
  dispose(): Promise<void>;
}

/** Loads the OCR models and PDFium, so that the first file is not slower than the rest. */
export async function createRecognizer(modelOptions: ModelOptions = {}): Promise<Recognizer> {
  const [engine] = await Promise.all([createOcrEngine(modelOptions), loadPdfium()]);
  return {
    recognize: (bytes, options) => recognizeFile(engine, bytes, options),
    dispose: () => engine.dispose(),
  };
}
