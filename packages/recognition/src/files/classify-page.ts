import { findLabels, hasLabel, type TextMatch, type TextPage } from '../extraction/toolkit';

import type { Rect } from '@shipiao/documents';

/**
 * - `invoice`: has the title or the labels of an invoice, in a known layout or not.
 * - `other_document`: is titled as a trip list, bill or the like, whatever it quotes.
 * - `unreadable`: a scan, or text without a Unicode mapping.
 * - `unknown`: any other text.
 */
export type PageCategory = 'invoice' | 'other_document' | 'unreadable' | 'unknown';

const INVOICE_TITLE =
  /电子发票\([^)]{2,16}\)|(?:增值税(?:电子)?)?(?:普通|专用|统一|机打|定额|电子)发票(?![代号])|航空运输电子客票行程单|[票收]据\(电子\)/;
const OTHER_DOCUMENT_TITLE = new RegExp(
  [
    '(?:(?<!运输电子客票)行程|报销|结算|确认|通知|报价|[送发销]货|[出入]库|[账帐水清订运回保])单',
    '(?:汇总|明细|申请|审批|信息)[单表]',
    '(?:行程|乘车|通行|消费|费用|收费|订单|交易|查验)(?:明细|详情|记录|信息)',
    '(?:查验|转账|支付|付款)(?:电子)?(?:结果|证明|凭证|平台)',
    '合同|关于.+的|folio|statement|(?:information|proforma)invoice',
  ].join('|'),
  'i',
);
/** A disclaimer such as 不作为报销凭证, a salutation, or the headings of a table of invoices. */
const OTHER_DOCUMENT_TEXT =
  /不[可能得]?[作做]为?.{0,6}报销|^尊敬的|序号.*(?:发票|票据)号码(?![:\d])/;
const INVOICE_WORD = /(?:发票|票据)(?![代号])|收据|[客车船]票|invoice|receipt/i;
export const NUMBER_LABEL = /(?:发票|票据)号码/;
/** Tells a form from a letter or bill that only quotes an invoice's number. */
const FORM_LABEL = /[大小]写|开票人/;
/** Together these identify an invoice even if its title is an image. */
const VAT_FORM_LABELS = [NUMBER_LABEL, /价税合计\(大写/, /开票人/];
const UNMAPPED_CHARACTER = /[\p{Co}\p{Cc}\p{Cn}\ufffd]/gu;

const MIN_CHARACTER_COUNT = 30;
const MAX_UNMAPPED_FRACTION = 0.2;
/** A heading is this much larger than the body text, or lies in the first rows. */
const MIN_HEADING_SIZE_RATIO = 1.15;
const HEADING_ROW_COUNT = 2;
// Offsets are in title heights.
const MAX_TITLE_LINE_OFFSET = 2;
const MAX_NUMBER_LABEL_OFFSET = 5;

function isLargerThan({ characters }: TextMatch, textHeight: number): boolean {
  return characters.every(({ box }) => box.height >= MIN_HEADING_SIZE_RATIO * textHeight);
}

/** Returns the height of the largest heading that matches `pattern`, or 0 if there is none. */
function getHeadingHeight(page: TextPage, pattern: RegExp): number {
  const firstRows = { ...page, compactRows: page.compactRows.slice(0, HEADING_ROW_COUNT) };
  const headings = [
    ...findLabels(page, pattern).filter((match) => isLargerThan(match, page.lineHeight)),
    ...findLabels(firstRows, pattern),
  ];
  return Math.max(0, ...headings.map(({ box }) => box.height));
}

/**
 * A title is compared with the number label beside it and not with the page's text, because invoices
 * that share a page may differ in scale. A watermark has no such label.
 */
export function findInvoiceTitles(page: TextPage): Rect[] {
  const findNearby = (title: Rect, pattern: RegExp, maxOffset: number): TextMatch[] =>
    findLabels(page, pattern).filter(
      ({ box }) => Math.abs(box.y - title.y) <= maxOffset * title.height,
    );
  const isInvoiceTitle = (title: TextMatch): boolean => {
    const isSmaller = ({ box }: TextMatch): boolean => isLargerThan(title, box.height);
    return (
      findNearby(title.box, NUMBER_LABEL, MAX_NUMBER_LABEL_OFFSET).some(isSmaller) &&
      findNearby(title.box, OTHER_DOCUMENT_TITLE, MAX_TITLE_LINE_OFFSET).every(isSmaller)
    );
  };
  return findLabels(page, INVOICE_TITLE)
    .filter(isInvoiceTitle)
    .map(({ box }) => box);
}

function isUnreadable(page: TextPage): boolean {
  const text = page.compactRows.map((row) => row.text).join('');
  const unmappedCount = text.match(UNMAPPED_CHARACTER)?.length ?? 0;
  return text.length < MIN_CHARACTER_COUNT || unmappedCount > MAX_UNMAPPED_FRACTION * text.length;
}

export function classifyPage(page: TextPage): PageCategory {
  if (isUnreadable(page)) return 'unreadable';
  if (VAT_FORM_LABELS.every((label) => hasLabel(page, label))) return 'invoice';
  if (hasLabel(page, OTHER_DOCUMENT_TEXT)) return 'other_document';
  // An invoice may be pasted on a reimbursement form, whose title is larger.
  if (findInvoiceTitles(page).length > 0) return 'invoice';

  // At equal size the other title wins, as in "电子发票汇总单".
  const otherTitleHeight = getHeadingHeight(page, OTHER_DOCUMENT_TITLE);
  if (otherTitleHeight * MIN_HEADING_SIZE_RATIO > getHeadingHeight(page, INVOICE_TITLE)) {
    return 'other_document';
  }
  const hasInvoiceHeading = getHeadingHeight(page, INVOICE_WORD) > 0;
  const hasInvoiceLabels = hasLabel(page, NUMBER_LABEL) && hasLabel(page, FORM_LABEL);
  return hasInvoiceHeading || hasInvoiceLabels ? 'invoice' : 'unknown';
}
