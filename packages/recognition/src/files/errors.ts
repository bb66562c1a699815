import { DocumentError } from '@shipiao/documents';

import type { ErrorCode } from '@shipiao/domain';

/** An error caused by the file's content. Its message is safe to log and to return to the user. */
export type FileError = Error & { code: ErrorCode };

export class NoInvoiceError extends Error {
  override readonly name = 'NoInvoiceError';
  readonly code = 'no_invoice';

  constructor() {
    super('The file contains no invoice.');
  }
}

export function isFileError(error: unknown): error is FileError {
  return error instanceof DocumentError || error instanceof NoInvoiceError;
}
