import {
  getBuyerRiskFlags,
  type InvoiceFields,
  type RiskFlag,
  type VerificationSummary,
} from '@shipiao/domain';
import { and, eq } from 'drizzle-orm';

import { findDishonestSellers } from './dishonest-sellers';
import { verificationRecords } from './tables';
import { listBuyerProfiles } from '../buyer-profiles/buyer-profile-repository';
import { updateInvoices } from '../invoices/invoice-repository';
import { invoices } from '../invoices/tables';

import type { UserScope, UserTransaction } from '../database/user-transaction';

type Parties = Pick<InvoiceFields, 'sellerName' | 'sellerTaxId' | 'buyerName' | 'buyerTaxId'>;

interface GenuineInvoice extends Parties {
  rawSummary: VerificationSummary | null;
}

/** The source's values come first, so clearing a field on the invoice cannot hide a risk. */
function getOfficialParties({ rawSummary, ...invoice }: GenuineInvoice): Parties {
  return {
    sellerName: rawSummary?.sellerName ?? invoice.sellerName,
    sellerTaxId: rawSummary?.sellerTaxId ?? invoice.sellerTaxId,
    buyerName: rawSummary?.buyerName ?? invoice.buyerName,
    buyerTaxId: rawSummary?.buyerTaxId ?? invoice.buyerTaxId,
  };
}

/** Returns the risk flags of each of `genuineInvoices`, in the same order. */
export async function computeRiskFlags(
  scope: UserScope,
  genuineInvoices: GenuineInvoice[],
): Promise<RiskFlag[][]> {
  const partiesPerInvoice = genuineInvoices.map(getOfficialParties);
  const listedSellers = await findDishonestSellers(scope.db, partiesPerInvoice);
  const profiles = await listBuyerProfiles(scope);

  return partiesPerInvoice.map((parties) => {
    const buyerFlags = getBuyerRiskFlags(parties, profiles);
    return listedSellers.has(parties) ? ['seller_dishonest', ...buyerFlags] : buyerFlags;
  });
}

/** Recomputes the flags of the user's genuine invoices from stored responses, without a check. */
export async function refreshRiskFlags(tx: UserTransaction): Promise<void> {
  const { id, riskFlags, sellerName, sellerTaxId, buyerName, buyerTaxId } = invoices;
  const { rawSummary } = verificationRecords;
  const genuineInvoices = await tx.db
    .select({ id, riskFlags, sellerName, sellerTaxId, buyerName, buyerTaxId, rawSummary })
    .from(invoices)
    .leftJoin(
      verificationRecords,
      and(eq(verificationRecords.invoiceId, id), eq(verificationRecords.isCurrent, true)),
    )
    .where(and(eq(invoices.userId, tx.userId), eq(invoices.verifyStatus, 'genuine')));
  const flagsPerInvoice = await computeRiskFlags(tx, genuineInvoices);

  // Grouping by flag combination needs at most eight UPDATE statements.
  const updates = new Map<string, { flags: RiskFlag[]; invoiceIds: string[] }>();
  for (const [index, invoice] of genuineInvoices.entries()) {
    const flags = flagsPerInvoice[index] ?? [];
    if (flags.join() === invoice.riskFlags.join()) continue;
    const update = updates.get(flags.join()) ?? { flags, invoiceIds: [] };
    update.invoiceIds.push(invoice.id);
    updates.set(flags.join(), update);
  }
  for (const { flags, invoiceIds } of updates.values()) {
    await updateInvoices(tx, invoiceIds, { riskFlags: flags });
  }
}
