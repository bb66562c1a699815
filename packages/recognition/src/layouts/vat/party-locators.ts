import { findTotalRow, ISSUE_DATE_LABEL, TAX_ID_LABEL } from './form-sections';
import {
  findCandidates,
  findLabels,
  findValueAfter,
  getBoundingRect,
  getCenterY,
  getRight,
  locateAfterLabel,
  locateFirst,
  NAME_FORMAT,
  TAX_ID_FORMAT,
  type Candidate,
  type FieldLocators,
  type Locator,
  type TextPage,
  type ValueFormat,
} from '../../extraction/toolkit';

import type { Rect } from '@shipiao/documents';

type Party = 'buyer' | 'seller';
type PartyLabels = Record<'name' | 'taxId', Rect | undefined>;
type LabelFinder = (page: TextPage, party: Party) => PartyLabels;

const NAME_LABEL = /(?<![务目业物]名)称:?/;
const FORM_EDGE_LABEL = new RegExp(`${ISSUE_DATE_LABEL.source}|名称|价税合计|小写|税额`);

// Distances are in label heights.
const VALUE_TOLERANCE = { maxRowOffset: 1.1, maxGap: 7 };
const MIN_STACKED_BLOCK_DISTANCE = 7;
const SIDE_BY_SIDE_ROW_PITCH = 1.9;
const NAME_LABEL_WIDTH = 1.3;
const MAX_WRAPPED_LINE_OFFSET = 1.6;
/** The right block starts beyond this fraction of the form's width. */
const RIGHT_BLOCK_START = 0.45;

const NAME_START = String.raw`(?<=^|[\t:;] ?|名称|(?:^|\t)称|识别号)`;
const FORM_TEXT = String.raw`[^\t:]{0,5}名称|称|[^\t:]*(?:纳税人|识别号|验码|机器编|信用代码)|地.?址`;
// A long name reaches the vertical caption of the next block: 销售方信息, 密码区 or 备注.
const NAME_END = String.raw`(?=$|\t|(?<=[司店站部厂所院心)])[销售密码备注](?!\p{Script=Han})|[销售]?名称:)`;

export const PARTY_NAME_FORMAT: ValueFormat<string> = {
  ...NAME_FORMAT,
  pattern: new RegExp(
    String.raw`${NAME_START}(?!${FORM_TEXT})(?![\dA-Z]*\d{4})[\p{L}\d(][^\t:;<>]*?[\p{L}\d).]${NAME_END}`,
    'u',
  ),
};

/** The last line of a wrapped name may be a single character. */
const WRAPPED_NAME_FORMAT: ValueFormat<string> = {
  ...NAME_FORMAT,
  pattern: new RegExp(
    String.raw`${PARTY_NAME_FORMAT.pattern.source}|(?<=^|\t)[\p{Script=Han})](?=$|\t)`,
    'u',
  ),
};

function findLabelBoxes(page: TextPage, label: RegExp): Rect[] {
  return findLabels(page, label).map(({ box }) => box);
}

/** The buyer block is above the item table and the seller block is below the total. */
const findStackedLabels: LabelFinder = (page, party) => {
  const names = findLabelBoxes(page, NAME_LABEL);
  const taxIds = findLabelBoxes(page, TAX_ID_LABEL);
  const totalRow = findTotalRow(page);
  const isSalesList = page.pageIndex > 0 && !totalRow;
  const top = Math.min(...[...names, ...taxIds].map(({ y }) => y));
  const buyerBottom = Math.min(
    top + MIN_STACKED_BLOCK_DISTANCE * page.lineHeight,
    totalRow?.anchor.y ?? Infinity,
  );
  const isInBlock = ({ y }: Rect): boolean =>
    !isSalesList && (party === 'buyer' ? y < buyerBottom : y > (totalRow?.anchor.y ?? buyerBottom));

  // The two labels end at the same x, one row apart, so either gives the position of the other.
  const taxId = taxIds.find(isInBlock);
  const name = names.find((box) => isInBlock(box) && (!taxId || box.x < getRight(taxId)));
  return {
    name: name ?? (taxId && { ...taxId, y: taxId.y - taxId.height }),
    taxId: taxId ?? (name && { ...name, y: name.y + name.height }),
  };
};

/** The buyer block is on the left, except on invoices that the buyer issues (收购). */
const findSideBySideLabels: LabelFinder = (page, party) => {
  const form = getBoundingRect(findLabelBoxes(page, FORM_EDGE_LABEL));
  const isOnLeft = ({ x }: Rect): boolean => x < form.x + RIGHT_BLOCK_START * form.width;
  const taxIds = findLabelBoxes(page, TAX_ID_LABEL);
  const bottom = (taxIds[0]?.y ?? findTotalRow(page)?.anchor.y ?? Infinity) + page.lineHeight;
  const isSellerOnLeft = findLabelBoxes(page, /^[销售]/).some(
    (box) => isOnLeft(box) && box.y < bottom,
  );
  const isInBlock = (box: Rect): boolean =>
    box.y < bottom && isOnLeft(box) === (isSellerOnLeft === (party === 'seller'));

  const creditCodeLabel = findLabelBoxes(page, /统一社会/).find(isInBlock);
  const inferredName = creditCodeLabel && {
    ...creditCodeLabel,
    y: creditCodeLabel.y - SIDE_BY_SIDE_ROW_PITCH * creditCodeLabel.height,
    width: NAME_LABEL_WIDTH * creditCodeLabel.height,
  };
  return {
    name: findLabelBoxes(page, NAME_LABEL).find(isInBlock) ?? inferredName,
    taxId: taxIds.find(isInBlock),
  };
};

/** Joins the lines of a name that wraps inside its cell. */
function joinWrappedName(page: TextPage, name: Candidate<string>): Candidate<string> {
  const lines = findCandidates(page, WRAPPED_NAME_FORMAT).filter(
    ({ box }) =>
      Math.abs(box.x - name.box.x) < name.box.height / 2 &&
      Math.abs(getCenterY(box) - getCenterY(name.box)) < MAX_WRAPPED_LINE_OFFSET * name.box.height,
  );
  if (name.value === null || lines.length < 2) return name;
  lines.sort((first, second) => first.box.y - second.box.y);
  return {
    ...name,
    value: lines.map(({ value }) => value).join(''),
    confidence: Math.min(...lines.map(({ confidence }) => confidence)),
    box: getBoundingRect(lines.map(({ box }) => box)),
  };
}

function locatePartyValue(
  findPartyLabels: LabelFinder,
  party: Party,
  field: keyof PartyLabels,
): Locator<string> {
  const format = field === 'name' ? PARTY_NAME_FORMAT : TAX_ID_FORMAT;
  return (page) => {
    const label = findPartyLabels(page, party)[field];
    return label ? [findValueAfter(page, label, format, VALUE_TOLERANCE)] : [];
  };
}

function locateWrappedName(party: Party): Locator<string> {
  const locateName = locatePartyValue(findSideBySideLabels, party, 'name');
  return (page) => locateName(page).map((name) => joinWrappedName(page, name));
}

/** When a tax office issues the invoice for a seller (代开), the remark names the real seller. */
export const STACKED_PARTY_LOCATORS: FieldLocators = {
  buyerName: [locatePartyValue(findStackedLabels, 'buyer', 'name')],
  buyerTaxId: [locatePartyValue(findStackedLabels, 'buyer', 'taxId')],
  sellerName: [
    locateFirst(
      locateAfterLabel(/代开(?:企业|单位|个人)名称:?/, PARTY_NAME_FORMAT),
      locatePartyValue(findStackedLabels, 'seller', 'name'),
    ),
  ],
  sellerTaxId: [
    locateFirst(
      locateAfterLabel(/代开(?:企业|单位|个人)税号:?/, TAX_ID_FORMAT),
      locatePartyValue(findStackedLabels, 'seller', 'taxId'),
    ),
  ],
};

export const SIDE_BY_SIDE_PARTY_LOCATORS: FieldLocators = {
  buyerName: [locateWrappedName('buyer')],
  buyerTaxId: [locatePartyValue(findSideBySideLabels, 'buyer', 'taxId')],
  sellerName: [locateWrappedName('seller')],
  sellerTaxId: [locatePartyValue(findSideBySideLabels, 'seller', 'taxId')],
};
