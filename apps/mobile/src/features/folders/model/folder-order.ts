import { getFolderNameKey, type Folder } from '@shipiao/domain';

import { compareDescending } from '@/features/invoices/model/collections';

import type { FolderSummary } from './folder-summary';

export const FOLDER_ORDERS = ['recent', 'name', 'total'] as const;

export type FolderOrder = (typeof FOLDER_ORDERS)[number];

/** Lists with more folders than this get a search field. */
export const MAX_FOLDER_COUNT_WITHOUT_SEARCH = 8;

// Orders Chinese names by pinyin, and "2月" before "10月".
const nameCollator = new Intl.Collator('zh', { numeric: true });

type Comparator = (first: FolderSummary, second: FolderSummary) => number;

const COMPARATORS: Record<FolderOrder, Comparator> = {
  recent: (first, second) => compareDescending(first.lastActivityAt, second.lastActivityAt),
  name: (first, second) => compareNames(first.folder, second.folder),
  total: (first, second) => second.totals.totalAmount - first.totals.totalAmount,
};

function compareNames(first: Folder, second: Folder): number {
  return nameCollator.compare(first.name, second.name);
}

function comparePins(first: Folder, second: Folder): number {
  return Number(second.isPinned) - Number(first.isPinned);
}

/** Puts pinned folders first, then applies `order`. Ties are ordered by name. */
export function sortSummaries(
  summaries: readonly FolderSummary[],
  order: FolderOrder,
): FolderSummary[] {
  return [...summaries].sort(
    (first, second) =>
      comparePins(first.folder, second.folder) ||
      COMPARATORS[order](first, second) ||
      COMPARATORS.name(first, second),
  );
}

/** Puts pinned folders first, then orders by name. */
export function sortFoldersByName(folders: readonly Folder[]): Folder[] {
  return [...folders].sort(
    (first, second) => comparePins(first, second) || compareNames(first, second),
  );
}

export function searchSummaries(
  summaries: readonly FolderSummary[],
  query: string,
): readonly FolderSummary[] {
  const queryKey = getFolderNameKey(query);
  if (queryKey === '') return summaries;
  return summaries.filter(({ folder }) => getFolderNameKey(folder.name).includes(queryKey));
}
