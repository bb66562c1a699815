import { z } from 'zod';

import { EXPORT_ERROR_STATUSES } from '../exports/errors';
import { REIMBURSEMENT_ERROR_STATUSES } from '../reimbursements/errors';
import { VERIFICATION_ERROR_STATUSES } from '../verification/errors';

/** The HTTP status of every API error code. The app translates errors by code. */
export const ERROR_STATUSES = {
  unauthorized: 401,
  invalid_identity_token: 401,
  not_found: 404,
  duplicate_file: 409,
  folder_name_taken: 409,
  file_too_large: 413,
  request_too_large: 413,
  image_too_large: 413,
  too_many_pages: 413,
  archive_too_large: 413,
  validation_failed: 422,
  empty_file: 422,
  unsupported_format: 422,
  corrupt_file: 422,
  password_protected: 422,
  no_invoice: 422,
  processing_timeout: 422,
  rate_limited: 429,
  internal_error: 500,
  server_busy: 503,
  service_unavailable: 503,
  ...VERIFICATION_ERROR_STATUSES,
  ...REIMBURSEMENT_ERROR_STATUSES,
  ...EXPORT_ERROR_STATUSES,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && code in ERROR_STATUSES;
}

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** Error code per rejected request field. */
  fields: z.record(z.string(), z.string()).optional(),
  /** For `duplicate_file`: the invoice that was created from the same bytes. */
  invoiceId: z.uuid().optional(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
