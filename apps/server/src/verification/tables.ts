import { VERIFY_STATUSES, type VerificationSummary } from '@shipiao/domain';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { createUserIdColumn } from '../accounts/tables';
import { createIdColumn, createTimestampColumn } from '../database/columns';
import { invoices } from '../invoices/tables';

export const verificationRecords = pgTable(
  'verification_records',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id, { onDelete: 'cascade' }),
    requestedAt: createTimestampColumn().notNull().defaultNow(),
    result: text({ enum: VERIFY_STATUSES }).notNull().default('checking'),
    rawSummary: jsonb().$type<VerificationSummary>(),
    certificateFileKey: text(),
    /** False after a newer check or an edit. Only the current record may update its invoice. */
    isCurrent: boolean().notNull().default(true),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.invoiceId, table.requestedAt),
    uniqueIndex('verification_records_current_index')
      .on(table.invoiceId)
      .where(sql`${table.isCurrent}`),
    index('verification_records_checking_index')
      .on(table.requestedAt)
      .where(sql`${table.result} = 'checking'`),
  ],
);

export type VerificationRecordRow = typeof verificationRecords.$inferSelect;

/** The operator's list. Both columns hold the output of normalizeIdentifier. */
export const dishonestSellers = pgTable(
  'dishonest_sellers',
  { id: createIdColumn(), name: text(), taxId: text() },
  (table) => [index().on(table.name), index().on(table.taxId)],
);
