import type { Database } from './connection';
import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';

// Keeps the widest table below PostgreSQL's limit of 65,535 parameters per statement.
const INSERT_BATCH_SIZE = 500;

/** Returns the row of a statement that always yields one, such as INSERT ... RETURNING. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row, got 0');
  return row;
}

/** Inserts any number of rows, including none. */
export async function insertRows<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: PgInsertValue<Table>[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    await db.insert(table).values(rows.slice(start, start + INSERT_BATCH_SIZE));
  }
}
