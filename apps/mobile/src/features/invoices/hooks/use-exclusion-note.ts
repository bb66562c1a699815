import { useTranslations } from '@/i18n';

import { invoiceListTranslations } from '../list-translations';

import type { InvoiceTotals } from '@shipiao/domain';

/** Names the drafts and duplicates that `totals` excludes, or returns undefined if it has none. */
export function useExclusionNote(totals: InvoiceTotals | undefined): string | undefined {
  const t = useTranslations(invoiceListTranslations);

  const parts: string[] = [];
  if (totals?.draftCount) parts.push(t('excluded.drafts', { count: totals.draftCount }));
  if (totals?.duplicateCount) {
    parts.push(t('excluded.duplicates', { count: totals.duplicateCount }));
  }

  const [first, second] = parts;
  if (!first) return undefined;
  return second ? t('excluded.two', { first, second }) : t('excluded.one', { first });
}
