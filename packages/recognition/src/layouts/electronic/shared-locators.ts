import {
  applyWeight,
  createDigitsFormat,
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
  parse: (match) =>
    match.characters.every(({ confidence }) => confidence === 1)
      ? match.text
      : TWENTY_DIGITS_FORMAT.parse(match),
};

export const PERCENTAGE_FORMAT: ValueFormat<number> = {
  pattern: /(?<![\d.])(\d\d?) ?%/,
  parse: ({ groups: [percentage] }) => Number(percentage) / 100,
};

/** A long name may run into one of these labels. */
const FOLLOWING_LABEL = '统一社会|填开日期|开票日期|复核人|收款人';

/** Locates the name after `label`, whose colon OCR may have missed. */
export function locateName(label: RegExp, maxRowOffset?: number): Locator<string> {
  const start = String.raw`(?<=^|[\t:;] ?|${label.source})(?!${label.source}|${FOLLOWING_LABEL})`;
  const pattern = new RegExp(
    String.raw`${start}[\p{L}\d][^\t:;]*?[\p{L}\d).](?=$|\t|${FOLLOWING_LABEL})`,
    'u',
  );
  return locateAfterLabel(label, { ...NAME_FORMAT, pattern }, { maxRowOffset });
}

/** The fields that railway and air e-invoices label alike. */
export const DIGITAL_TICKET_LOCATORS: FieldLocators = {
  invoiceNumber: [
    locateFirst(
      // A reissued or red invoice also prints 原发票号码, the number of the original.
      locateAfterLabel(/(?<!原|蓝字|数电)发票号码/, DIGITAL_NUMBER_FORMAT),
      applyWeight(0.8, (page) => locateAnywhere(TWENTY_DIGITS_FORMAT)(page).slice(0, 1)),
    ),
  ],
  buyerName: [locateName(/购买方名称/)],
  buyerTaxId: [locateAfterLabel(/信用代码(?!.?纳)|识别号/, TAX_ID_FORMAT)],
};
