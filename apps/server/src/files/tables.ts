import { isNotNull } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';

import { createUserIdColumn } from '../accounts/tables';
import { createCreatedAtColumn, createTimestampColumn } from '../database/columns';

export const files = pgTable(
  'files',
  {
    key: text().primaryKey(),
    userId: createUserIdColumn(),
    fileName: text().notNull(),
    mediaType: text().notNull(),
    /** Null while a record references the file. */
    expiresAt: createTimestampColumn(),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.expiresAt).where(isNotNull(table.expiresAt)),
  ],
);

export type FileRow = typeof files.$inferSelect;
