import { DrizzleQueryError } from 'drizzle-orm';

import type { FastifyRequest } from 'fastify';

const MAX_MESSAGE_LENGTH = 300;

// A type alias, because Fastify's logger options require an implicit index signature.
type SerializedError = { type: string; code?: unknown; message: string; stack: string };

/** Serializes an error without query parameters or quoted input, which can be invoice content. */
export function serializeError(error: unknown): SerializedError {
  if (error instanceof DrizzleQueryError) return serializeError(error.cause);
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };

  const stackFrames = (error.stack ?? '').split('\n').filter((line) => line.startsWith('    at '));
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message.replace(/".*"/s, '"[redacted]"').slice(0, MAX_MESSAGE_LENGTH),
    stack: stackFrames.join('\n'),
  };
}

/** Logs the route pattern instead of the URL, which can hold a file key or an identity token. */
export function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}
