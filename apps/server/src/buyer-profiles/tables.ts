import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';

import { createUserIdColumn } from '../accounts/tables';
import { createCreatedAtColumn, createIdColumn } from '../database/columns';

export const buyerProfiles = pgTable(
  'buyer_profiles',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    title: text().notNull(),
    taxId: text().notNull(),
    isDefault: boolean().notNull().default(false),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex('buyer_profiles_default_index')
      .on(table.userId)
      .where(sql`${table.isDefault}`),
  ],
);
