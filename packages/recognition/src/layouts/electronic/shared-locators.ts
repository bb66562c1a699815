import {
  applyWeight,
  createDigitsFormat,
  findCandidates,
  getCenterY,
  getRight,
  hasLabel,
  isExactMatch,
  joinLines,
  locateAfterLabel,
  locateAnywhere,
  locateFirst,
  NAME_FORMAT,
  TAX_ID_FORMAT,
  type FieldLocators,
  type Locator,
  type ValueFormat,
} from '../../extraction/toolkit';

const TWENTY_DIGITS_FORMAT = createDigitsFormat(20);

/** A number of another length is an OCR error, but in exact text it is what the issuer printed. */
const DIGITAL_NUMBER_FORMAT: ValueFormat<string> = {
  ...TWENTY_DIGITS_FORMAT,
  parse: (match) => (isExactMatch(match) ? match.text : TWENTY_DIGITS_FORMAT.parse(match)),
};

export const PERCENTAGE_FORMAT: ValueFormat<number> = {
  pattern: /(?<![\d.])(\d\d?) ?%|免税|不征税/,
  parse: ({ groups: [percentage = '0'] }) => Number(percentage) / 100,
};

/** On a form that does not print the tax, other amounts are not the net amount and the tax. */
export function requireTaxLabel(locate: Locator<number>): Locator<number> {
  return (page) => (hasLabel(page, /税[率额]|价税合计/) ? locate(page) : []);
}

/** A long name may run into one of these labels. */
const FOLLOWING_LABEL = '统一社会|填开日期|开票日期|复核人|收款人';

/** A tax ID, a masked ID number or a table heading, one row from the label. */
const NEIGHBORING_TEXT = String.raw`[\dA-Z]{2}\d{6}[\dA-Z]{7}|\d{6,}\*|项目(?:名称|编码)|数量`;

/** Locates the name after `label`, whose colon OCR may have missed. */
export function locateName(label: RegExp, maxRowOffset?: number): Locator<string> {
  const start = String.raw`(?<=^|[\t:;] ?|${label.source})(?!${label.source}|${FOLLOWING_LABEL}|${NEIGHBORING_TEXT})`;
  const pattern = new RegExp(
    String.raw`${start}[\p{L}\d][^\t:;]*?[\p{L}\d).](?=$|\t|${FOLLOWING_LABEL})`,
    'u',
  );
  return locateAfterLabel(label, { ...NAME_FORMAT, pattern }, { maxRowOffset });
}

/** In line heights. */
const MAX_WRAPPED_LINE_OFFSET = 1.3;

/** A long name continues on the next line. OCR boxes are too coarse to tell that from the next row. */
const locateBuyerName: Locator<string> = (page) =>
  locateName(/购买方名称/)(page).map((name) => {
    if (!page.isExact || name.value === null) return name;
    const nextLines = findCandidates(page, NAME_FORMAT).filter(({ box }) => {
      const offset = (getCenterY(box) - getCenterY(name.box)) / name.box.height;
      return offset > 1 / 2 && offset < MAX_WRAPPED_LINE_OFFSET && box.x < getRight(name.box);
    });
    return joinLines([name, ...nextLines]) ?? name;
  });

/** The fields that railway and air e-invoices label alike. */
export const DIGITAL_TICKET_LOCATORS: FieldLocators = {
  invoiceNumber: [
    locateFirst(
      // A reissued or red invoice also prints 原发票号码, the number of the original.
      locateAfterLabel(/(?<!原|蓝字|数电)发票号码/, DIGITAL_NUMBER_FORMAT),
      applyWeight(0.8, (page) => locateAnywhere(TWENTY_DIGITS_FORMAT)(page).slice(0, 1)),
    ),
  ],
  buyerName: [locateBuyerName],
  buyerTaxId: [locateAfterLabel(/信用代码(?!.?纳)|识别号/, TAX_ID_FORMAT)],
};
