import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const OUTAGE_SQLSTATE_PATTERN = /^(?:08|53|57)/;
// pg reports a dropped connection or an exhausted pool as a plain Error without a code.
const OUTAGE_MESSAGE_PATTERN = /^Connection terminated|not queryable$|when trying to connect$/;

/** Returns true for a failure of the database or the file store, which a retry can outlast. */
export function isOutage(error: unknown): boolean {
  if (error instanceof DrizzleQueryError) return isOutage(error.cause);
  if (error instanceof AggregateError) return error.errors.some(isOutage);
  if (error instanceof pg.DatabaseError) return OUTAGE_SQLSTATE_PATTERN.test(error.code ?? '');
  return (
    error instanceof Error && ('syscall' in error || OUTAGE_MESSAGE_PATTERN.test(error.message))
  );
}
