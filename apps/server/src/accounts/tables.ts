import { isNull, type NotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

import { createCreatedAtColumn, createIdColumn, createTimestampColumn } from '../database/columns';

export const users = pgTable(
  'users',
  {
    id: createIdColumn(),
    appleSub: text().notNull(),
    /** Kept only to revoke Apple's grant when the account is deleted. */
    appleRefreshToken: text(),
    inboxAddress: text().notNull().unique('users_inbox_address_unique'),
    inboxEnabled: boolean().notNull().default(true),
    revision: bigint({ mode: 'number' }).notNull().default(0),
    createdAt: createCreatedAtColumn(),
    /** Set from account deletion until the purge job removes the row. */
    deletedAt: createTimestampColumn(),
  },
  (table) => [uniqueIndex().on(table.appleSub).where(isNull(table.deletedAt))],
);

export type UserRow = typeof users.$inferSelect;

/** The account purge deletes the user row and relies on this cascade for every other table. */
export function createUserIdColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: createUserIdColumn(),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [index().on(table.userId)],
);

/** Identity tokens that were already exchanged, kept until they expire to reject a replay. */
export const usedIdentityTokens = pgTable('used_identity_tokens', {
  tokenId: text().primaryKey(),
  expiresAt: createTimestampColumn().notNull(),
});
