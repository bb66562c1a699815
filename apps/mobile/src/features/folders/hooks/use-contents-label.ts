import { commonTranslations, useTranslations } from '@/i18n';

import { folderTranslations } from '../translations';

import type { FolderContents } from '../model/folder-summary';

/** Returns "12 invoices", or "12 invoices · 2 not in total" with drafts or duplicates. */
export function useContentsLabel({ invoices, totals }: FolderContents): string {
  const t = useTranslations(folderTranslations);
  const tCommon = useTranslations(commonTranslations);
  const countLabel = tCommon('invoiceCount', { count: invoices.length });
  const excludedCount = invoices.length - totals.count;

  if (excludedCount === 0) return countLabel;
  return `${countLabel} · ${t('notCounted', { count: excludedCount })}`;
}
