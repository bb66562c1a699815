import type { ErrorCode, ErrorResponse } from '@shipiao/domain';

export type ApiErrorCode = ErrorCode | 'network_error' | 'download_failed';

interface ApiErrorDetails extends Pick<ErrorResponse, 'invoiceId'> {
  retryAfterMs?: number;
}

/** A failed API call. The message holds only the code, so it never contains invoice content. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly invoiceId: ErrorResponse['invoiceId'];
  readonly retryAfterMs: number | undefined;

  constructor(code: ApiErrorCode, details: ApiErrorDetails = {}) {
    super(`API call failed with code=${code}`);
    this.code = code;
    this.invoiceId = details.invoiceId;
    this.retryAfterMs = details.retryAfterMs;
  }
}

export function hasErrorCode<Code extends ApiErrorCode>(
  error: unknown,
  code: Code,
): error is ApiError & { code: Code } {
  return error instanceof ApiError && error.code === code;
}

const TRANSIENT_ERROR_CODES: readonly ApiErrorCode[] = [
  'network_error',
  'download_failed',
  'rate_limited',
  'server_busy',
  'service_unavailable',
];

/** Returns true if the same call is expected to succeed later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && TRANSIENT_ERROR_CODES.includes(error.code);
}
