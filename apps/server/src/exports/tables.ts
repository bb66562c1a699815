import { date, integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';

import { createUserIdColumn } from '../accounts/tables';

export const dailyEmailCounts = pgTable(
  'daily_email_counts',
  {
    userId: createUserIdColumn(),
    /** The calendar date in Beijing. */
    date: date().notNull(),
    count: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);
