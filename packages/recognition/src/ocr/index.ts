export { createOcrEngine, type OcrEngine } from './ocr-engine';
export type { OcrPage } from './ocr-page';
export { getModelPaths } from './models';
export { loadQrDecoder } from './qr-decoder';
