import type { ErrorCode, ErrorResponse } from '@shipiao/domain';

/** An expected failure, sent to the client with the HTTP status of its code. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Omit<ErrorResponse, 'code' | 'message'> = {},
  ) {
    super(message);
  }
}

/** Another user's record gets the same error as a missing one, which hides that it exists. */
export function createNotFoundError(entityName: string, id: string): ApiError {
  return new ApiError('not_found', `${entityName} ${id} not found`);
}
