import { and, eq, isNull, sql } from 'drizzle-orm';

import { users } from '../accounts/tables';
import { ApiError } from '../http/api-error';

import type { Database } from './connection';

export interface UserScope {
  db: Database;
  userId: string;
}

export interface UserTransaction extends UserScope {
  /** The revision of every invoice that this transaction writes or deletes. */
  revision: number;
}

/**
 * Runs `operation` in a transaction that first increments the user's revision. The row lock
 * serializes one user's writes across servers, so revisions commit in order and a sync cursor
 * cannot skip one.
 */
export function runUserTransaction<Result>(
  database: Database,
  userId: string,
  operation: (tx: UserTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (db) => {
    const [user] = await db
      .update(users)
      .set({ revision: sql`${users.revision} + 1` })
      .where(and(eq(users.id, userId), isNull(users.deletedAt)))
      .returning({ revision: users.revision });
    if (!user) throw new ApiError('unauthorized', `User ${userId} has been deleted`);
    return operation({ db, userId, revision: user.revision });
  });
}
