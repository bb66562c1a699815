import { findLine, LABEL_WIDTH_SCALE, selectBetween, type VatForm } from './vat-form';
import { getCenterX, getCenterY, getRight } from '../extraction/rects';
import { TAX_ID_LABEL } from '../layouts/vat/form-sections';

import type { OcrPage } from '../ocr';
import type { Rect } from '@shipiao/documents';

const TAX_ID = /[0-9A-Z]{15}/;
const ITEM_HEADING = /项目名称|货物或|服务名称/;
/** Passenger and freight invoices print a table between the subtotals and the total. */
const TRANSPORT_HEADING = /出行人|运输工具/;
/** A digital invoice has the seller where a paper invoice has its cipher block. */
const DIGITAL_TAX_ID_LABEL = /信用|代码/;
const MIN_CIPHER_ASPECT_RATIO = 8;
const MIN_CIPHER_LINE_COUNT = 3;
const MAX_CHARACTER_ASPECT_RATIO = 1.25;
/** The heading and the first item's name, which may wrap. The name sets the passenger flags. */
const KEPT_ITEM_LINE_COUNT = 3;

// Distances are in line heights.
/** Values printed on a preprinted form drift off their labels by up to a row. */
const MAX_VALUE_DRIFT = 1.4;
const ROW_TOLERANCE = 0.5;
/** From the total's label up to the net amount and the tax, including their drift. */
const SUBTOTAL_DISTANCE = 2.6;

export function isSingleCharacter({ width, height }: Rect): boolean {
  return width < MAX_CHARACTER_ASPECT_RATIO * height;
}

/** The cipher block (密码区) is four long lines with the same two edges. */
export function findCipherBoxes(boxes: readonly Rect[]): Rect[] {
  const longBoxes = boxes.filter(({ width, height }) => width > MIN_CIPHER_ASPECT_RATIO * height);
  return longBoxes.filter((box) => {
    const block = longBoxes.filter(
      ({ x, y, width }) =>
        Math.abs(x - box.x) < box.height / 2 &&
        Math.abs(width - box.width) < box.height / 2 &&
        Math.abs(y - box.y) < MIN_CIPHER_LINE_COUNT * box.height,
    );
    return block.length >= MIN_CIPHER_LINE_COUNT;
  });
}

/** Returns the boxes below a party's tax ID: its address and bank, and whatever follows them. */
async function selectBelowTaxId(page: OcrPage, form: VatForm, label: Rect): Promise<Rect[]> {
  const isOnLeft = (box: Rect): boolean => getCenterX(box) < getCenterX(form.bounds);
  const labelY = getCenterY(label);
  const drift = MAX_VALUE_DRIFT * page.lineHeight;
  const row = selectBetween(form.boxes, labelY - drift, labelY + drift).filter(
    (box) => isOnLeft(box) && getRight(box) >= getRight(label),
  );
  const taxId = await findLine(page, row, TAX_ID);
  const rowBottom = taxId
    ? Math.max(getCenterY(taxId), labelY) + ROW_TOLERANCE * page.lineHeight
    : labelY + drift;
  return form.boxes.filter((box) => getCenterY(box) > (isOnLeft(box) ? rowBottom : labelY + drift));
}

async function selectItemTable(page: OcrPage, form: VatForm): Promise<Rect[]> {
  const labels = selectBetween(form.labelColumn, 0, getCenterY(form.totalLabel));
  const heading = await findLine(page, labels, ITEM_HEADING, LABEL_WIDTH_SCALE);
  const keptBoxes = heading
    ? labels.slice(labels.indexOf(heading)).slice(0, KEPT_ITEM_LINE_COUNT)
    : labels;
  const transportHeading = await findLine(
    page,
    labels.slice(-KEPT_ITEM_LINE_COUNT),
    TRANSPORT_HEADING,
  );
  const bottom =
    getCenterY(transportHeading ?? form.totalLabel) - SUBTOTAL_DISTANCE * page.lineHeight;
  const boxes = await selectBelowTaxId(page, form, form.buyerTaxIdLabel);
  return selectBetween(boxes, 0, bottom).filter((box) => !keptBoxes.includes(box));
}

async function selectFooter(page: OcrPage, form: VatForm): Promise<Rect[]> {
  const labels = selectBetween(form.labelColumn, getCenterY(form.totalLabel), Infinity);
  const sellerTaxIdLabel = await findLine(page, labels, TAX_ID_LABEL);
  return sellerTaxIdLabel ? selectBelowTaxId(page, form, sellerTaxIdLabel) : [];
}

/** Returns the boxes of `form` that hold no field. They make up more than half of its text. */
export async function selectSkippedVatBoxes(page: OcrPage, form: VatForm): Promise<Rect[]> {
  const { boxes, bounds, buyerTaxIdLabel, totalLabel } = form;
  const isDigital = (await findLine(page, [buyerTaxIdLabel], DIGITAL_TAX_ID_LABEL)) !== null;
  const body = selectBetween(
    boxes,
    buyerTaxIdLabel.y - MAX_VALUE_DRIFT * page.lineHeight,
    Infinity,
  );
  const rightHalf = body.filter((box) => box.x > getCenterX(bounds));
  const labelCharacters = body.filter(
    (box) =>
      isSingleCharacter(box) &&
      !isDigital &&
      (box.x < getCenterX(totalLabel) || rightHalf.includes(box)),
  );
  return [
    ...labelCharacters,
    ...(isDigital ? [] : findCipherBoxes(selectBetween(rightHalf, 0, totalLabel.y))),
    ...(await selectItemTable(page, form)),
    ...(await selectFooter(page, form)),
  ];
}
