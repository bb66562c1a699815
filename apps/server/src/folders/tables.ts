import { isNull } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { createUserIdColumn } from '../accounts/tables';
import { createCreatedAtColumn, createIdColumn, createTimestampColumn } from '../database/columns';

export const folders = pgTable(
  'folders',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    name: text().notNull(),
    nameKey: text().notNull(),
    isPinned: boolean().notNull().default(false),
    createdAt: createCreatedAtColumn(),
    /** A deleted folder is kept for a day, so that the deletion can be undone. */
    deletedAt: createTimestampColumn(),
    /** The invoices that the deletion moved to Unfiled. */
    unfiledInvoiceIds: uuid().array(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex().on(table.userId, table.nameKey).where(isNull(table.deletedAt)),
  ],
);

export type FolderRow = typeof folders.$inferSelect;
