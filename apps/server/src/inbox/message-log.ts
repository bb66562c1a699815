import { normalizeText, type InboxMessage } from '@shipiao/domain';
import { and, desc, eq, isNotNull } from 'drizzle-orm';

import { inboxMessages } from './tables';
import { isAnyOf } from '../database/conditions';
import { files } from '../files/tables';

import type { UserScope, UserTransaction } from '../database/user-transaction';

const RECENT_MESSAGE_COUNT = 100;
const MAX_DOMAIN_LENGTH = 253;

type LogEntry = Partial<
  Pick<InboxMessage, 'receivedAt' | 'attachmentCount' | 'invoiceCount' | 'skippedParts'>
> & { fromAddress: string; result: InboxMessage['result']; fingerprint?: string };

/** Records a message. Of the sender's address, only the domain is stored. */
export async function logMessage(
  { db, userId }: UserTransaction,
  { fromAddress, receivedAt, ...entry }: LogEntry,
): Promise<void> {
  const fromDomain = normalizeText(fromAddress.replace(/^.*@/s, '').slice(0, MAX_DOMAIN_LENGTH));
  await db.insert(inboxMessages).values({
    attachmentCount: 0,
    invoiceCount: 0,
    skippedParts: [],
    ...entry,
    userId,
    fromDomain: fromDomain.toLowerCase(),
    receivedAt: new Date(receivedAt ?? Date.now()),
  });
}

export async function isMessageLogged(
  { db, userId }: UserScope,
  fingerprint: string,
): Promise<boolean> {
  const isMatch = and(eq(inboxMessages.userId, userId), eq(inboxMessages.fingerprint, fingerprint));
  return (await db.$count(inboxMessages, isMatch)) > 0;
}

/** Returns those of `keys` that have neither expired nor been added as an invoice. */
async function findUnusedFileKeys({ db }: UserScope, keys: string[]): Promise<Set<string | null>> {
  const rows = await db
    .select({ key: files.key })
    .from(files)
    .where(and(isAnyOf(files.key, keys), isNotNull(files.expiresAt)));
  return new Set(rows.map((row) => row.key));
}

export async function listRecentMessages(scope: UserScope): Promise<InboxMessage[]> {
  const rows = await scope.db
    .select()
    .from(inboxMessages)
    .where(eq(inboxMessages.userId, scope.userId))
    .orderBy(desc(inboxMessages.receivedAt))
    .limit(RECENT_MESSAGE_COUNT);
  const fileKeys = rows.flatMap((row) => row.skippedParts.flatMap((part) => part.fileKey ?? []));
  const unusedKeys = await findUnusedFileKeys(scope, fileKeys);

  return rows.map((row) => ({
    ...row,
    receivedAt: row.receivedAt.toISOString(),
    skippedParts: row.skippedParts.map((part) =>
      unusedKeys.has(part.fileKey) ? part : { ...part, fileKey: null },
    ),
  }));
}
