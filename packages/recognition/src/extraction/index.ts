export { extractInvoice, type ExtractedInvoice } from './extract-invoice';
export { parseQrPayload } from './qr-payload';
export { parseReversedInvoice } from './reversed-invoice';
