import {
  findTotalRow,
  isInTitleBand,
  ISSUE_DATE_LABEL,
  PREPRINTED_NUMBER_PATTERN,
  TAX_ID_LABEL,
} from './form-sections';
import {
  locateDigitalNumber,
  locateInvoiceCode,
  locateLabeledDigitalNumber,
} from './header-locators';
import { parseInvoiceCode } from './invoice-code';
import { findLabels, hasLabel, type Marker, type TextPage } from '../../extraction/toolkit';

const VETO_WEIGHT = -20;

/** A line of the cipher block (密码区). */
export const CIPHER_PATTERN = /[<>][\d<>*+/-]{12}|[\d<>*+/-]{12}[<>]/;

/** The tax category that starts an item name, as in "*住宿服务*住宿费". */
export const ITEM_CATEGORY_PATTERN = /\*\p{Script=Han}{2,}\*/u;

type PageTest = (page: TextPage) => boolean;

/** Remarks and seals also say 专用 or 普通, so title words count only above the date. */
export function createTitleTest(pattern: RegExp): PageTest {
  return (page) => findLabels(page, pattern).some(({ box }) => isInTitleBand(page, box));
}

export function createCodeVariantTest(variant: 'vat_special' | 'vat_ordinary' | 'roll'): PageTest {
  return (page) =>
    locateInvoiceCode(page).some(({ value }) => parseInvoiceCode(value ?? '')?.variant === variant);
}

export function hasInvoiceCode(page: TextPage): boolean {
  return locateInvoiceCode(page).some(({ value }) => value !== null);
}

export function hasPreprintedHeader(page: TextPage): boolean {
  return hasInvoiceCode(page) && hasLabel(page, PREPRINTED_NUMBER_PATTERN);
}

/** Reimbursement forms also list such numbers without a label, but no item categories. */
export function hasDigitalNumber(page: TextPage): boolean {
  const hasItems = hasLabel(page, ITEM_CATEGORY_PATTERN);
  const numbers = hasItems ? locateDigitalNumber(page) : locateLabeledDigitalNumber(page);
  return !hasInvoiceCode(page) && numbers.some(({ text }) => text !== '');
}

/**
 * A notice or trip list that quotes an invoice lacks the form's table, and a contract or billing
 * details card lacks its header.
 */
function isOtherDocument(page: TextPage): boolean {
  const tableParts = [
    Boolean(findTotalRow(page)?.words),
    hasPreprintedHeader(page),
    hasLabel(page, CIPHER_PATTERN),
    ...[
      /[大小]写/,
      /规格型号|征收率|货物或应税/,
      /开户行及|地址.?电话|代码.?纳税人/,
      TAX_ID_LABEL,
      ITEM_CATEGORY_PATTERN,
    ].map((label) => hasLabel(page, label)),
  ];
  const hasHeader =
    hasLabel(page, ISSUE_DATE_LABEL) || hasInvoiceCode(page) || hasDigitalNumber(page);
  return page.pageIndex === 0 && (!hasHeader || tableParts.filter(Boolean).length < 2);
}

/** Shared by the VAT and digital layouts, which print the same table. */
export const TABLE_MARKERS: Marker[] = [
  { test: /价税.计|价.合计/, weight: 2 },
  { test: /小写/, weight: 0.5 },
  { test: /规格型号/, weight: 1 },
  { test: /税率|税额/, weight: 1 },
  { test: TAX_ID_LABEL, weight: 1 },
  { test: ISSUE_DATE_LABEL, weight: 0.5 },
  { test: isOtherDocument, weight: VETO_WEIGHT },
  {
    test: createTitleTest(
      /电子客票|(?:行程|汇总)单|销售统一|通用.?(?:机打|电子|定额|手工)|票据|申请[表单]/,
    ),
    weight: VETO_WEIGHT,
  },
  { test: /发动机号码|转入地车辆管理所/, weight: -6 },
];
