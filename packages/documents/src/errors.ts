type DocumentErrorCode =
  | 'empty_file'
  | 'unsupported_format'
  | 'corrupt_file'
  | 'password_protected'
  | 'file_too_large'
  | 'image_too_large'
  | 'too_many_pages'
  | 'archive_too_large';

/** A file that cannot be opened. The message names the cause and never quotes file content. */
export class DocumentError extends Error {
  override readonly name = 'DocumentError';

  constructor(
    readonly code: DocumentErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** A `catch` handler for optional parts of a file. Rethrows anything but a DocumentError. */
export function ignoreDocumentError(error: unknown): undefined {
  if (!(error instanceof DocumentError)) throw error;
}
