import {
  INVOICE_SOURCES,
  INVOICE_STATUSES,
  INVOICE_TYPES,
  RISK_FLAGS,
  VERIFY_STATUSES,
  type FieldBoxes,
  type FieldConfidence,
} from '@shipiao/domain';
import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  json,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { createUserIdColumn } from '../accounts/tables';
import {
  createCreatedAtColumn,
  createFenColumn,
  createIdColumn,
  createTimestampColumn,
} from '../database/columns';
import { files } from '../files/tables';
import { folders } from '../folders/tables';
import { reimbursements } from '../reimbursements/tables';

import type { InvoiceLocation } from '@shipiao/recognition';

export const invoices = pgTable(
  'invoices',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    revision: bigint({ mode: 'number' }).notNull(),
    folderId: uuid().references(() => folders.id),
    reimbursementId: uuid().references(() => reimbursements.id),
    source: text({ enum: INVOICE_SOURCES }).notNull(),
    status: text({ enum: INVOICE_STATUSES }).notNull(),
    isNew: boolean().notNull().default(false),

    type: text({ enum: INVOICE_TYPES }).notNull(),
    invoiceCode: text(),
    invoiceNumber: text(),
    issueDate: date(),
    checkCodeLast6: text(),
    amountExclTax: createFenColumn(),
    taxAmount: createFenColumn(),
    totalAmount: createFenColumn(),
    taxRate: numeric({ mode: 'number' }),
    sellerName: text(),
    sellerTaxId: text(),
    buyerName: text(),
    buyerTaxId: text(),
    passengerName: text(),
    travelDate: date(),
    origin: text(),
    destination: text(),
    fareAmount: createFenColumn(),
    fuelSurcharge: createFenColumn(),
    isPassengerTransport: boolean().notNull(),
    isInternational: boolean().notNull(),
    isRefundFee: boolean().notNull(),

    /** The file that is previewed and printed. `invoiceFiles` lists every archived file. */
    fileKey: text()
      .notNull()
      .references(() => files.key),
    location: json().$type<InvoiceLocation>().notNull(),
    ocrConfidence: json().$type<FieldConfidence>().notNull(),
    fieldBoxes: json().$type<FieldBoxes>().notNull(),

    verifyStatus: text({ enum: VERIFY_STATUSES }).notNull(),
    riskFlags: text({ enum: RISK_FLAGS }).array().notNull().default([]),
    verifiedAt: createTimestampColumn(),

    duplicateKey: text(),
    duplicateOfId: uuid(),
    /** For a red invoice, the `duplicateKey` of the invoice that its remark names. */
    reversedKey: text(),
    /** True while a red invoice in the account names this invoice. */
    hasRedInvoice: boolean().notNull().default(false),

    savedAt: createTimestampColumn(),
    createdAt: createCreatedAtColumn(),
    updatedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.userId, table.revision, table.id),
    index().on(table.duplicateKey, table.userId),
    index().on(table.reversedKey, table.userId).where(isNotNull(table.reversedKey)),
    index().on(table.folderId).where(isNotNull(table.folderId)),
    index().on(table.reimbursementId).where(isNotNull(table.reimbursementId)),
    index().on(table.fileKey),
  ],
);

export type InvoiceRow = typeof invoices.$inferSelect;
export type NewInvoiceRow = typeof invoices.$inferInsert;

/** Links an invoice to each archived file that contains it. */
export const invoiceFiles = pgTable(
  'invoice_files',
  {
    userId: createUserIdColumn(),
    sha256: text().notNull(),
    /** Index of the invoice among the `invoiceCount` invoices recognized in the file. */
    invoiceIndex: integer().notNull(),
    invoiceCount: integer().notNull(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id, { onDelete: 'cascade' }),
    fileKey: text()
      .notNull()
      .references(() => files.key),
    format: text().$type<InvoiceLocation['format'] | 'zip'>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.sha256, table.invoiceIndex] }),
    index().on(table.invoiceId),
    index().on(table.fileKey),
  ],
);

export type InvoiceFileRow = typeof invoiceFiles.$inferSelect;

/** Tombstones, which tell a syncing client to drop its copy. */
export const deletedInvoices = pgTable(
  'deleted_invoices',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    revision: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.userId, table.revision)],
);
