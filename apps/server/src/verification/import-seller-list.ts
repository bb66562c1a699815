import { sql } from 'drizzle-orm';

import { refreshRiskFlags } from './risk-flags';
import { dishonestSellers } from './tables';
import { isAnyOf } from '../database/conditions';
import { runUserTransaction } from '../database/user-transaction';
import { invoices } from '../invoices/tables';

import type { ListedSeller } from './seller-list-parser';
import type { Database } from '../database/connection';

// PostgreSQL accepts at most 65,535 parameters per statement.
const INSERT_BATCH_SIZE = 5000;

/** Replaces the dishonest seller list atomically, then updates every user's risk flags. */
export async function importSellerList(db: Database, sellers: ListedSeller[]): Promise<void> {
  await db.transaction(async (transaction) => {
    await transaction.execute(sql`LOCK TABLE ${dishonestSellers} IN EXCLUSIVE MODE`);
    await transaction.delete(dishonestSellers);
    for (let offset = 0; offset < sellers.length; offset += INSERT_BATCH_SIZE) {
      await transaction
        .insert(dishonestSellers)
        .values(sellers.slice(offset, offset + INSERT_BATCH_SIZE));
    }
  });

  // `checking` covers a check that read the previous list but has not committed yet.
  const affectedUsers = await db
    .selectDistinct({ userId: invoices.userId })
    .from(invoices)
    .where(isAnyOf(invoices.verifyStatus, ['genuine', 'checking']));
  for (const { userId } of affectedUsers) {
    await runUserTransaction(db, userId, refreshRiskFlags);
  }
}
