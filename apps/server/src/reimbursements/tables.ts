import { REIMBURSEMENT_STATES } from '@shipiao/domain';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';

import { createUserIdColumn } from '../accounts/tables';
import { createCreatedAtColumn, createIdColumn } from '../database/columns';

export const reimbursementState = pgEnum('reimbursement_state', REIMBURSEMENT_STATES);

export const reimbursements = pgTable(
  'reimbursements',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    title: text().notNull(),
    purpose: text().notNull(),
    department: text(),
    state: reimbursementState().notNull().default('draft'),
    pdfFileKey: text(),
    /** Incremented by each change to what the PDF shows, to detect one made during rendering. */
    contentVersion: integer().notNull().default(0),
    releasedInvoiceCount: integer().notNull().default(0),
    createdAt: createCreatedAtColumn(),
  },
  (table) => [
    index('reimbursements_user_id_index').on(table.userId),
    check(
      'reimbursements_pdf_check',
      sql`(${table.state} = 'draft') = (${table.pdfFileKey} is null)`,
    ),
  ],
);

export type ReimbursementRow = typeof reimbursements.$inferSelect;
