import { getBeijingDate, MAX_DAILY_VERIFICATION_COUNT } from '@shipiao/domain';
import { and, eq, gte } from 'drizzle-orm';

import { verificationRecords, type VerificationRecordRow } from './tables';
import { isAnyOf } from '../database/conditions';

import type { UserScope, UserTransaction } from '../database/user-transaction';

export function findCurrentRecords(
  { db, userId }: UserScope,
  invoiceIds: string[],
): Promise<VerificationRecordRow[]> {
  return db
    .select()
    .from(verificationRecords)
    .where(
      and(
        eq(verificationRecords.userId, userId),
        isAnyOf(verificationRecords.invoiceId, invoiceIds),
        eq(verificationRecords.isCurrent, true),
      ),
    );
}

/** Maps each invoice ID to the key of its current certificate, omitting invoices without one. */
export async function getCertificateFileKeys(
  scope: UserScope,
  invoiceIds: string[],
): Promise<Map<string, string>> {
  const fileKeys = new Map<string, string>();
  for (const { invoiceId, certificateFileKey } of await findCurrentRecords(scope, invoiceIds)) {
    if (certificateFileKey !== null) fileKeys.set(invoiceId, certificateFileKey);
  }
  return fileKeys;
}

export async function supersedeCurrentRecord(
  tx: UserTransaction,
  invoiceId: string,
): Promise<void> {
  await tx.db
    .update(verificationRecords)
    .set({ isCurrent: false })
    .where(
      and(eq(verificationRecords.userId, tx.userId), eq(verificationRecords.invoiceId, invoiceId)),
    );
}

export async function getRemainingCheckCount(
  { db, userId }: UserScope,
  invoiceId: string,
): Promise<number> {
  const beijingMidnight = new Date(`${getBeijingDate()}T00:00:00+08:00`);
  const checkCount = await db.$count(
    verificationRecords,
    and(
      eq(verificationRecords.userId, userId),
      eq(verificationRecords.invoiceId, invoiceId),
      gte(verificationRecords.requestedAt, beijingMidnight),
    ),
  );
  return Math.max(0, MAX_DAILY_VERIFICATION_COUNT - checkCount);
}
