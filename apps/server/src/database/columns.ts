import {
  bigint,
  timestamp,
  uuid,
  type PgBigInt53BuilderInitial,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

import type { HasDefault, IsPrimaryKey, NotNull } from 'drizzle-orm';

export function createIdColumn(): HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<''>>>> {
  return uuid().primaryKey().defaultRandom();
}

export function createTimestampColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true });
}

export function createCreatedAtColumn(): HasDefault<NotNull<PgTimestampBuilderInitial<''>>> {
  return createTimestampColumn().notNull().defaultNow();
}

export function createFenColumn(): PgBigInt53BuilderInitial<''> {
  return bigint({ mode: 'number' });
}
