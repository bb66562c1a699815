import { INBOX_MESSAGE_RESULTS, type InboxMessage } from '@shipiao/domain';
import { index, integer, json, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';

import { createUserIdColumn } from '../accounts/tables';
import { createIdColumn, createTimestampColumn } from '../database/columns';

export const inboxMessages = pgTable(
  'inbox_messages',
  {
    id: createIdColumn(),
    userId: createUserIdColumn(),
    /** Equal for redeliveries of one message. Null if the message could not be parsed. */
    fingerprint: text(),
    receivedAt: createTimestampColumn().notNull(),
    fromDomain: text().notNull(),
    attachmentCount: integer().notNull(),
    invoiceCount: integer().notNull(),
    result: text({ enum: INBOX_MESSAGE_RESULTS }).notNull(),
    skippedParts: json().$type<InboxMessage['skippedParts']>().notNull(),
  },
  (table) => [
    index().on(table.userId, table.receivedAt),
    uniqueIndex().on(table.userId, table.fingerprint),
  ],
);
