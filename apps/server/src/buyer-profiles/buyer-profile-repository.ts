import { and, desc, eq, type SQL } from 'drizzle-orm';

import { buyerProfiles } from './tables';
import { createNotFoundError } from '../http/api-error';

import type { UserScope } from '../database/user-transaction';
import type { BuyerProfile } from '@shipiao/domain';

export function matchBuyerProfile(userId: string, id: string): SQL | undefined {
  return and(eq(buyerProfiles.userId, userId), eq(buyerProfiles.id, id));
}

/** Lists the default profile first, then the others from oldest to newest. */
export function listBuyerProfiles({ db, userId }: UserScope): Promise<BuyerProfile[]> {
  return db
    .select()
    .from(buyerProfiles)
    .where(eq(buyerProfiles.userId, userId))
    .orderBy(desc(buyerProfiles.isDefault), buyerProfiles.createdAt);
}

export async function getBuyerProfile(
  { db, userId }: UserScope,
  id: string,
): Promise<BuyerProfile> {
  const [profile] = await db.select().from(buyerProfiles).where(matchBuyerProfile(userId, id));
  if (profile === undefined) throw createNotFoundError('Buyer profile', id);
  return profile;
}
