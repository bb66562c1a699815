export type { PhotoInvoice } from './photo-invoice';
export { recognizePhoto } from './recognize-photo';
