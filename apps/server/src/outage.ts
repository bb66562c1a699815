import { ERROR_STATUSES } from '@shipiao/domain';
import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

import { ApiError } from './http/api-error';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const OUTAGE_SQLSTATE_PATTERN = /^(?:08|53|57)/;
// pg reports a dropped connection or an exhausted pool as a plain Error without a code.
const OUTAGE_MESSAGE_PATTERN = /^Connection terminated|not queryable$|when trying to connect$/;

/** Returns true for overload or a failure of the database or file store: a retry may succeed. */
export function isOutage(error: unknown): boolean {
  if (error instanceof ApiError) return ERROR_STATUSES[error.code] === 503;
  if (error instanceof DrizzleQueryError) return isOutage(error.cause);
  if (error instanceof AggregateError) return error.errors.some(isOutage);
  if (error instanceof pg.DatabaseError) return OUTAGE_SQLSTATE_PATTERN.test(error.code ?? '');
  return (
    error instanceof Error && ('syscall' in error || OUTAGE_MESSAGE_PATTERN.test(error.message))
  );
}
