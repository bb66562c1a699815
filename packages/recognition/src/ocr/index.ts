export { createOcrEngine, type OcrEngine } from './ocr-engine';
export type { OcrPage } from './ocr-page';
