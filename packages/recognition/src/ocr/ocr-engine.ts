import { loadModels, type ModelOptions } from './models';
import { openPage, type OcrPage, type PageOptions } from './ocr-page';
import { loadQrDecoder } from './qr-decoder';

import type { RasterImage } from '@shipiao/documents';

export interface OcrEngine {
  openPage(image: RasterImage, options?: PageOptions): Promise<OcrPage>;
  dispose(): Promise<void>;
}

/** Loads the models. Inference blocks the calling thread, so servers use worker processes. */
export async function createOcrEngine(options: ModelOptions = {}): Promise<OcrEngine> {
  const [models] = await Promise.all([loadModels(options), loadQrDecoder()]);
  return {
    openPage: (image, pageOptions) => openPage(models, image, pageOptions),
    async dispose() {
      const { detector, orientationClassifier, recognizer } = models;
      await Promise.all(
        [detector, orientationClassifier, recognizer].map((model) => model.dispose()),
      );
    },
  };
}
