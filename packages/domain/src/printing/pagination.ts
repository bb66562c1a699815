import type { Invoice } from '../invoices/invoice';

type PrintableInvoice = Pick<Invoice, 'type' | 'originalFormat' | 'pageCount'>;

/** One A4 page of a print job. */
export interface PrintSheet<Item> {
  /** The number of equal parts that the page is divided into. The last one may stay empty. */
  slotCount: 1 | 2;
  slots: { invoice: Item; pageIndex: number }[];
}

function isTicketSized({ type, originalFormat }: PrintableInvoice): boolean {
  // Photographed "other" invoices are bus, toll and fixed-amount tickets; files are full pages.
  if (type === 'other') return originalFormat === 'none';
  return type === 'taxi' || type === 'train' || type === 'air_itinerary';
}

/**
 * Lays out two tickets or one page of a full invoice per sheet, in the given order. A ticket moves
 * forward into the free slot of an earlier ticket's sheet, so at most one slot stays empty.
 */
export function paginatePrintJob<Item extends PrintableInvoice>(
  invoices: readonly Item[],
): PrintSheet<Item>[] {
  const sheets: PrintSheet<Item>[] = [];
  for (const invoice of invoices) {
    const slotCount = isTicketSized(invoice) ? 2 : 1;
    for (let pageIndex = 0; pageIndex < invoice.pageCount; pageIndex += 1) {
      const openSheet = sheets.find(
        (sheet) => sheet.slotCount === slotCount && sheet.slots.length < slotCount,
      );
      if (openSheet) openSheet.slots.push({ invoice, pageIndex });
      else sheets.push({ slotCount, slots: [{ invoice, pageIndex }] });
    }
  }
  return sheets;
}
