import { createTextLine } from './text-page';

import type { PageContent } from '../../packages/recognition/src/page-content';

interface FormLine {
  text: string;
  column: number;
  row: number;
  confidence?: number;
}

type Form = Record<string, FormLine>;

/** A string replaces a line's text, an object changes or adds a line, and null removes it. */
type FormChanges = Record<string, string | Partial<FormLine> | null>;

export const BUYER = { buyerName: '南昌青禾文创有限公司', buyerTaxId: '91360102MA38QX7D4R' };
export const SELLER = { sellerName: '贵阳远岚酒店有限公司', sellerTaxId: '91520103MA6HT2K90Y' };
export const AMOUNTS = { amountExclTax: 30_000, taxAmount: 1800, totalAmount: 31_800 };

const TABLE_LINES: Form = {
  specificationHeading: { text: '规格型号', column: 30, row: 9 },
  taxRateHeading: { text: '税率', column: 78, row: 9 },
  item: { text: '*住宿服务*住宿费', column: 2, row: 10 },
  itemAmount: { text: '300.00', column: 68, row: 10 },
  itemRate: { text: '6%', column: 79, row: 10 },
  subtotalLabel: { text: '合      计', column: 8, row: 14 },
  net: { text: '¥300.00', column: 67, row: 14 },
  tax: { text: '¥18.00', column: 88, row: 14 },
  wordsLabel: { text: '价税合计（大写）', column: 6, row: 15 },
  words: { text: '叁佰壹拾捌圆整', column: 30, row: 15 },
  figuresLabel: { text: '（小写）', column: 66, row: 15 },
  total: { text: '¥318.00', column: 75, row: 15 },
};

export const PAPER_FORM: Form = {
  title: { text: '贵州增值税普通发票', column: 36, row: 1 },
  code: { text: '5200192320', column: 14, row: 1 },
  number: { text: 'No 04815162', column: 66, row: 1 },
  reprintedCode: { text: '5200192320', column: 84, row: 1 },
  reprintedNumber: { text: '04815162', column: 84, row: 2 },
  checkCode: { text: '校验码 27182 81828 45904 52353', column: 14, row: 3 },
  dateLabel: { text: '开票日期：', column: 68, row: 3 },
  date: { text: '2020年11月14日', column: 79, row: 3 },
  buyerNameLabel: { text: '名        称：', column: 6, row: 4.5 },
  buyerName: { text: BUYER.buyerName, column: 21, row: 4.5 },
  buyerTaxIdLabel: { text: '纳税人识别号：', column: 6, row: 5.5 },
  buyerTaxId: { text: BUYER.buyerTaxId, column: 21, row: 5.5 },
  buyerBank: { text: '开户行及账号：城东支行 360100200300400', column: 6, row: 7.5 },
  cipher: { text: '41>7*<20+9/-3815>62<*047+/1', column: 62, row: 4.5 },
  ...TABLE_LINES,
  sellerNameLabel: { text: '名        称：', column: 6, row: 16.5 },
  sellerName: { text: SELLER.sellerName, column: 21, row: 16.5 },
  sellerTaxIdLabel: { text: '纳税人识别号：', column: 6, row: 17.5 },
  sellerTaxId: { text: SELLER.sellerTaxId, column: 21, row: 17.5 },
  remark: { text: '', column: 60, row: 16.5 },
};

export const DIGITAL_FORM: Form = {
  title: { text: '电子发票（普通发票）', column: 34, row: 1 },
  number: { text: '发票号码：25362000000048151623', column: 66, row: 1 },
  date: { text: '开票日期：2025年11月14日', column: 66, row: 2 },
  buyerName: { text: `名称：${BUYER.buyerName}`, column: 4, row: 5 },
  buyerTaxId: { text: `统一社会信用代码/纳税人识别号:${BUYER.buyerTaxId}`, column: 4, row: 7.2 },
  sellerName: { text: `名称：${SELLER.sellerName}`, column: 58, row: 5 },
  sellerTaxId: {
    text: `统一社会信用代码/纳税人识别号:${SELLER.sellerTaxId}`,
    column: 58,
    row: 7.2,
  },
  ...TABLE_LINES,
  remark: { text: '', column: 4, row: 17 },
};

/** A `confidence` of 1 creates exact text, as from a PDF. */
export function createFormPage(
  form: Form,
  changes: FormChanges = {},
  confidence?: number,
): PageContent {
  const lines = Object.keys({ ...form, ...changes }).flatMap((name) => {
    const change = changes[name];
    if (change === null) return [];
    const { text, ...options } = {
      ...(form[name] ?? { text: '', column: 0, row: 0 }),
      confidence,
      ...(typeof change === 'string' ? { text: change } : change),
    };
    return text === '' ? [] : [createTextLine(text, options)];
  });
  return { width: 1100, height: 560, lines, qrPayloads: [] };
}
