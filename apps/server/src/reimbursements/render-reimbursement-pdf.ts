import { createDetailSheet } from './detail-sheet';
import { createFormPage } from './form-page';
import { renderPdf } from '../pdf/render-pdf';

import type { ReimbursementDocument } from './reimbursement-document';
import type { Margins } from 'pdfmake/interfaces';

// Left, top, right and bottom, in points. The left margin leaves room for binding.
const PAGE_MARGINS: Margins = [56, 48, 36, 52];

export function renderReimbursementPdf(document: ReimbursementDocument): Promise<Uint8Array> {
  return renderPdf({
    info: { title: `费用报销单 ${document.reimbursementNumber}` },
    pageMargins: PAGE_MARGINS,
    content: [createFormPage(document), createDetailSheet(document)],
    footer: (pageNumber, pageCount) => ({
      text: `${document.reimbursementNumber}    第 ${pageNumber} 页 / 共 ${pageCount} 页`,
      style: 'footer',
    }),
    styles: {
      title: { fontSize: 20, characterSpacing: 8, alignment: 'center', marginBottom: 18 },
      caption: { marginBottom: 6 },
      footer: { fontSize: 8, alignment: 'center', marginTop: 14 },
    },
  });
}
