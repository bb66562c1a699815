import { ERROR_STATUSES, MAX_UPLOAD_BYTES } from '@shipiao/domain';

import { ApiError } from './api-error';
import { isOutage } from '../outage';

import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';

const RETRY_AFTER_SECONDS = 2;
const MALFORMED_PATH_CODES = ['FST_ERR_BAD_URL', 'FST_ERR_MAX_PARAM_LENGTH'];
const FIELD_ERROR_CODE_PATTERN = /^[a-z0-9_]+$/;

function createValidationError(issues: FastifySchemaValidationError[]): ApiError {
  const messageByField = new Map<string, string>();
  for (const { instancePath, message = 'invalid' } of issues) {
    const fieldName = instancePath.split('/')[1] || 'body';
    if (!messageByField.has(fieldName)) messageByField.set(fieldName, message);
  }
  const entries = [...messageByField];
  // The domain's schemas use a field error code as the message; zod's own messages are sentences.
  const fields = entries.map(([fieldName, message]) => [
    fieldName,
    FIELD_ERROR_CODE_PATTERN.test(message) ? message : 'invalid',
  ]);
  const summary = entries.map((entry) => entry.join(': ')).join('; ');
  return new ApiError('validation_failed', summary, { fields: Object.fromEntries(fields) });
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error.validationContext === 'params' || MALFORMED_PATH_CODES.includes(error.code)) {
    return new ApiError('not_found', 'A path parameter is malformed');
  }
  if (error.validation) return createValidationError(error.validation);
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
    return new ApiError('file_too_large', `The file exceeds ${MAX_UPLOAD_BYTES / 1024 ** 2} MB`);
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const { bodyLimit } = request.routeOptions;
    return new ApiError('request_too_large', `The request body exceeds ${bodyLimit} bytes`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('validation_failed', error.message);
  }
  return isOutage(error)
    ? new ApiError('service_unavailable', 'The database or the file store is unavailable')
    : new ApiError('internal_error', `Request ${request.id} failed`);
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const isExpected = error instanceof ApiError;
  const { code, message, details } = isExpected ? error : toApiError(error, request);
  const status = ERROR_STATUSES[code];
  if (status >= 500 && !isExpected) request.log.error({ err: error }, 'Request failed');
  if (status === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  return reply
    .code(status)
    .type('application/json')
    .send({ code, message, ...details });
}
