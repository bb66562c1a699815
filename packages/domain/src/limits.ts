const MEGABYTE = 1024 * 1024;

export const MAX_UPLOAD_BYTES = 20 * MEGABYTE;
export const MAX_MAIL_BYTES = 10 * MEGABYTE;
export const MAX_CAPTURE_BATCH_SIZE = 20;
export const MAX_PRINT_INVOICE_COUNT = 50;
/** Applies to a move, a bulk delete, a reimbursement and an export. */
export const MAX_BULK_INVOICE_COUNT = 10_000;
export const MAX_DAILY_VERIFICATION_COUNT = 5;
export const MAX_FOLDER_NAME_LENGTH = 30;
export const MAX_TEXT_FIELD_LENGTH = 200;
/** Keeps the sum of MAX_BULK_INVOICE_COUNT amounts below Number.MAX_SAFE_INTEGER. */
export const MAX_AMOUNT_FEN = 99_999_999_999;
