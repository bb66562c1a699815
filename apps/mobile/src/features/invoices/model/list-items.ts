import { createSections, type MonthSection } from './invoice-sections';

import type { UploadItem } from '@/features/uploads/upload-item';
import type { Invoice } from '@shipiao/domain';

export type HeaderItem =
  | { type: 'reviewHeader'; key: string; invoices: Invoice[]; itemCount: number }
  | ({ type: 'monthHeader'; key: string } & MonthSection);

export type ListItem =
  | HeaderItem
  | { type: 'upload'; key: string; upload: UploadItem }
  | { type: 'invoice'; key: string; invoice: Invoice };

interface FlatSections {
  items: ListItem[];
  headerIndices: number[];
}

/** Flattens the sections for FlashList. Uploads lead the "To review" section. */
export function createListItems(
  invoices: readonly Invoice[],
  uploads: readonly UploadItem[] = [],
): FlatSections {
  const { toReview, months } = createSections(invoices);
  const items: ListItem[] = [];
  const headerIndices: number[] = [];

  function appendSection(header: HeaderItem, sectionUploads: readonly UploadItem[] = []): void {
    headerIndices.push(items.length);
    items.push(header);
    for (const upload of sectionUploads) items.push({ type: 'upload', key: upload.id, upload });
    for (const invoice of header.invoices)
      items.push({ type: 'invoice', key: invoice.id, invoice });
  }

  const itemCount = uploads.length + toReview.length;
  if (itemCount > 0) {
    appendSection({ type: 'reviewHeader', key: 'review', invoices: toReview, itemCount }, uploads);
  }
  for (const section of months) {
    appendSection({ type: 'monthHeader', key: section.month, ...section });
  }
  return { items, headerIndices };
}
