import { createExclusionWorksheet } from './exclusion-worksheet';
import { EXPORT_TITLES } from './file-names';
import { createPassengerWorksheet, POTENTIAL_TAX_COLUMN } from './passenger-worksheet';
import { createVatWorksheet } from './vat-worksheet';
import { renderWorkbook } from './workbook';

import type { DocumentInvoice } from '../pdf/document-invoice';
import type { ExportContent, ExportExclusionReason, InvoicePartition } from '@shipiao/domain';

type ExportSelection = InvoicePartition<DocumentInvoice, ExportExclusionReason>;

/** Renders a deduction table followed by its exclusions, or the exclusions of an archive. */
export function renderExportWorkbook(
  content: ExportContent,
  { included, excluded }: ExportSelection,
): Promise<Uint8Array> {
  const title = EXPORT_TITLES[content];
  switch (content) {
    case 'passenger_deduction':
      return renderWorkbook([
        createPassengerWorksheet(title, included),
        createExclusionWorksheet(excluded, [POTENTIAL_TAX_COLUMN]),
      ]);
    case 'vat_deduction':
      return renderWorkbook([
        createVatWorksheet(title, included),
        createExclusionWorksheet(excluded),
      ]);
    case 'originals':
    case 'certificates':
      return renderWorkbook([createExclusionWorksheet(excluded)]);
  }
}
