import { isEquivalentText } from '../values/text';

import type { RiskFlag } from './status';
import type { BuyerProfile } from '../buyer-profiles/buyer-profile';
import type { InvoiceFields } from '../invoices/fields';

/** The title and the tax ID must match the same profile. With no profiles the check is skipped. */
export function getBuyerRiskFlags(
  { buyerName, buyerTaxId }: Pick<InvoiceFields, 'buyerName' | 'buyerTaxId'>,
  profiles: Pick<BuyerProfile, 'title' | 'taxId'>[],
): RiskFlag[] {
  if (profiles.length === 0) return [];

  const comparisons = profiles.map((profile) => ({
    titleMatches: isEquivalentText(profile.title, buyerName ?? ''),
    taxIdMatches: isEquivalentText(profile.taxId, buyerTaxId ?? ''),
  }));
  if (comparisons.some(({ titleMatches, taxIdMatches }) => titleMatches && taxIdMatches)) return [];
  if (comparisons.some(({ titleMatches }) => titleMatches)) return ['buyer_taxid_mismatch'];
  if (comparisons.some(({ taxIdMatches }) => taxIdMatches)) return ['buyer_title_mismatch'];
  return ['buyer_title_mismatch', 'buyer_taxid_mismatch'];
}
