import { and, eq, getTableColumns, gt, lte, sql } from 'drizzle-orm';

import { deletedInvoices, invoices, type InvoiceRow } from './tables';
import { ApiError } from '../http/api-error';

import type { UserScope } from '../database/user-transaction';
import type { EndpointRequest, FieldBoxes, invoiceEndpoints } from '@shipiao/domain';

// Serializing a page blocks the event loop, so larger pages would delay other requests.
const PAGE_SIZE = 500;

const CURSOR_PATTERN = /^(\d{1,15})(?:_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}))?$/;

type ChangeQuery = EndpointRequest<typeof invoiceEndpoints.listChanges>['querystring'];

interface Cursor {
  revision: number;
  /** Set if a page ended inside `revision`, as one can after a bulk move. */
  invoiceId?: string;
}

interface InvoiceChanges {
  rows: InvoiceRow[];
  deletedIds: string[];
  cursor: string;
  hasMore: boolean;
}

function parseCursor(since: string, userRevision: number): Cursor {
  const match = CURSOR_PATTERN.exec(since);
  // A cursor ahead of the user's revision predates the restore of a backup.
  if (!match || Number(match[1]) > userRevision) {
    throw new ApiError('validation_failed', 'since is not a cursor of this account', {
      fields: { since: 'invalid' },
    });
  }
  return { revision: Number(match[1]), invoiceId: match[2] };
}

function findChangedRows(
  { db, userId }: UserScope,
  start: Cursor,
  endRevision: number,
  omit: ChangeQuery['omit'],
): Promise<InvoiceRow[]> {
  const fieldBoxes = omit === 'fieldBoxes' ? sql<FieldBoxes>`'{}'::json` : invoices.fieldBoxes;
  const isAfterStart =
    start.invoiceId === undefined
      ? gt(invoices.revision, start.revision)
      : sql`(${invoices.revision}, ${invoices.id}) > (${start.revision}, ${start.invoiceId})`;
  return db
    .select({ ...getTableColumns(invoices), fieldBoxes })
    .from(invoices)
    .where(and(eq(invoices.userId, userId), isAfterStart, lte(invoices.revision, endRevision)))
    .orderBy(invoices.revision, invoices.id)
    .limit(PAGE_SIZE + 1);
}

async function findDeletedIds(
  { db, userId }: UserScope,
  startRevision: number,
  endRevision: number,
): Promise<string[]> {
  const rows = await db
    .select({ id: deletedInvoices.id })
    .from(deletedInvoices)
    .where(
      and(
        eq(deletedInvoices.userId, userId),
        gt(deletedInvoices.revision, startRevision),
        lte(deletedInvoices.revision, endRevision),
      ),
    );
  return rows.map((row) => row.id);
}

/**
 * Returns one page of the changes after the cursor `since`, up to `userRevision`. No snapshot is
 * needed: a concurrent write gets a higher revision, so the next call returns it.
 */
export async function listInvoiceChanges(
  scope: UserScope,
  userRevision: number,
  { since, omit }: ChangeQuery,
): Promise<InvoiceChanges> {
  const finalCursor = String(userRevision);
  if (since === finalCursor) return { rows: [], deletedIds: [], cursor: since, hasMore: false };

  const start = since ? parseCursor(since, userRevision) : { revision: 0 };
  const rows = await findChangedRows(scope, start, userRevision, omit);
  const boundaryRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  const endRevision = boundaryRow?.revision ?? userRevision;
  return {
    rows: rows.slice(0, PAGE_SIZE),
    deletedIds: since ? await findDeletedIds(scope, start.revision, endRevision) : [],
    cursor: boundaryRow ? `${boundaryRow.revision}_${boundaryRow.id}` : finalCursor,
    hasMore: boundaryRow !== undefined,
  };
}
