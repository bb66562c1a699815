import { normalizeIdentifier, type InvoiceFields } from '@shipiao/domain';
import { or } from 'drizzle-orm';

import { dishonestSellers } from './tables';
import { isAnyOf } from '../database/conditions';

import type { Database } from '../database/connection';

type Seller = Pick<InvoiceFields, 'sellerName' | 'sellerTaxId'>;

function getSellerKeys({ sellerName, sellerTaxId }: Seller): string[] {
  return [sellerName, sellerTaxId].filter((value) => value !== null).map(normalizeIdentifier);
}

export async function hasDishonestSellerList(db: Database): Promise<boolean> {
  const rows = await db.select({ id: dishonestSellers.id }).from(dishonestSellers).limit(1);
  return rows.length > 0;
}

/**
 * Returns those of `sellers` that are listed by tax ID or by name. A name suffices because
 * registered names are unique, and the list may hold a seller's older 15-character tax ID.
 */
export async function findDishonestSellers(db: Database, sellers: Seller[]): Promise<Set<Seller>> {
  const sellerKeys = [...new Set(sellers.flatMap(getSellerKeys))];
  const listedRows = await db
    .select()
    .from(dishonestSellers)
    .where(
      or(isAnyOf(dishonestSellers.name, sellerKeys), isAnyOf(dishonestSellers.taxId, sellerKeys)),
    );

  const listedKeys = new Set(listedRows.flatMap(({ name, taxId }) => [name, taxId]));
  return new Set(
    sellers.filter((seller) => getSellerKeys(seller).some((key) => listedKeys.has(key))),
  );
}
