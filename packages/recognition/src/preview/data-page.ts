import { writePdf, type Rect } from '@shipiao/documents';
import { MAX_TEXT_FIELD_LENGTH, type InvoiceType } from '@shipiao/domain';

import { layoutDataPage, type DataCell } from './data-page-layout';

import type { InvoiceRecord } from '../records';

const TITLES: Record<InvoiceType, string> = {
  vat_special: '增值税专用发票',
  vat_ordinary: '增值税普通发票',
  digital_special: '电子发票（增值税专用发票）',
  digital_ordinary: '电子发票（普通发票）',
  taxi: '出租车发票',
  train: '电子发票（铁路电子客票）',
  air_itinerary: '电子发票（航空运输电子客票行程单）',
  other: '电子票据',
};
const FOOTNOTE = '本页根据 XML 文件中的数据生成，仅供查阅；报销入账以 XML 原件为准。';

const FORM_COLOR = '#7a2e1d';
const LABEL_BACKGROUND_COLOR = '#faf3ee';

// Lengths are points.
const LABEL_WIDTH = 88;
const CELL_PADDING = 8;
const RULE_WIDTH = 0.6;
const TITLE_HEIGHT = 76;
const FOOTNOTE_HEIGHT = 44;

interface TextStyle {
  fontSize: number;
  color: string;
  align: 'left' | 'center';
}

const TITLE_STYLE: TextStyle = { fontSize: 21, color: FORM_COLOR, align: 'center' };
const LABEL_STYLE: TextStyle = { fontSize: 11, color: FORM_COLOR, align: 'left' };
const VALUE_STYLE: TextStyle = { fontSize: 13, color: '#111111', align: 'left' };
const FOOTNOTE_STYLE: TextStyle = { fontSize: 9, color: '#595959', align: 'center' };

/** Draws one vertically centered line, shortened with an ellipsis if it overflows `box`. */
function drawText(pdf: PDFKit.PDFDocument, text: string, box: Rect, style: TextStyle): void {
  const lineHeight = pdf.fontSize(style.fontSize).fillColor(style.color).currentLineHeight();
  const y = box.y + (box.height - lineHeight) / 2;
  pdf.text(text.slice(0, MAX_TEXT_FIELD_LENGTH), box.x + CELL_PADDING, y, {
    width: box.width - 2 * CELL_PADDING,
    height: lineHeight,
    align: style.align,
    ellipsis: true,
  });
}

function drawCell(pdf: PDFKit.PDFDocument, { label, value, box }: DataCell): void {
  const { x, y, width, height } = box;
  pdf.rect(x, y, LABEL_WIDTH, height).fillAndStroke(LABEL_BACKGROUND_COLOR, FORM_COLOR);
  pdf.rect(x, y, width, height).stroke();
  drawText(pdf, label, { ...box, width: LABEL_WIDTH }, LABEL_STYLE);
  drawText(pdf, value, { ...box, x: x + LABEL_WIDTH, width: width - LABEL_WIDTH }, VALUE_STYLE);
}

/** Returns a one-page PDF that lists the values of `record` under Chinese labels. */
export function createDataPage(record: InvoiceRecord): Promise<Buffer> {
  const { page, cells } = layoutDataPage(record);
  return writePdf((pdf) => {
    pdf.addPage({ size: [page.width, page.height], margin: 0 }).lineWidth(RULE_WIDTH);
    const title = TITLES[record.fields.type ?? 'other'];
    drawText(pdf, title, { ...page, height: TITLE_HEIGHT }, TITLE_STYLE);
    for (const cell of cells) drawCell(pdf, cell);
    const footnoteBox = { ...page, y: page.height - FOOTNOTE_HEIGHT, height: FOOTNOTE_HEIGHT };
    drawText(pdf, FOOTNOTE, footnoteBox, FOOTNOTE_STYLE);
  });
}
