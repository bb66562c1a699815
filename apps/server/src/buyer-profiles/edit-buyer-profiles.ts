import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { getBuyerProfile, listBuyerProfiles, matchBuyerProfile } from './buyer-profile-repository';
import { buyerProfiles } from './tables';
import { refreshRiskFlags } from '../verification/risk-flags';

import type { UserTransaction } from '../database/user-transaction';
import type { BuyerProfile, BuyerProfileInput } from '@shipiao/domain';

async function clearDefaultProfile({ db, userId }: UserTransaction): Promise<void> {
  await db.update(buyerProfiles).set({ isDefault: false }).where(eq(buyerProfiles.userId, userId));
}

/** Makes the oldest profile the default if none is, and updates the flags that profiles decide. */
async function updateDerivedState(tx: UserTransaction): Promise<void> {
  const [firstProfile] = await listBuyerProfiles(tx);
  if (firstProfile !== undefined && !firstProfile.isDefault) {
    await tx.db
      .update(buyerProfiles)
      .set({ isDefault: true })
      .where(matchBuyerProfile(tx.userId, firstProfile.id));
  }
  await refreshRiskFlags(tx);
}

export async function createBuyerProfile(
  tx: UserTransaction,
  input: BuyerProfileInput,
): Promise<BuyerProfile> {
  const id = randomUUID();
  if (input.isDefault) await clearDefaultProfile(tx);
  await tx.db.insert(buyerProfiles).values({ ...input, id, userId: tx.userId });
  await updateDerivedState(tx);
  return getBuyerProfile(tx, id);
}

export async function updateBuyerProfile(
  tx: UserTransaction,
  id: string,
  changes: Partial<BuyerProfileInput>,
): Promise<BuyerProfile> {
  const { title, taxId, isDefault } = { ...(await getBuyerProfile(tx, id)), ...changes };
  if (isDefault) await clearDefaultProfile(tx);
  await tx.db
    .update(buyerProfiles)
    .set({ title, taxId, isDefault })
    .where(matchBuyerProfile(tx.userId, id));
  await updateDerivedState(tx);
  return getBuyerProfile(tx, id);
}

export async function deleteBuyerProfile(tx: UserTransaction, id: string): Promise<void> {
  await getBuyerProfile(tx, id);
  await tx.db.delete(buyerProfiles).where(matchBuyerProfile(tx.userId, id));
  await updateDerivedState(tx);
}
