import {
  findHeader,
  findTotalRow,
  getRowPitch,
  isInTitleBand,
  ISSUE_DATE_LABEL,
  TAX_ID_LABEL,
} from './form-sections';
import {
  findLabels,
  findText,
  getBottom,
  getBoundingRect,
  getRight,
  hasLabel,
  type TextPage,
} from '../../extraction/toolkit';

import type { Rect } from '@shipiao/documents';

export type Party = 'buyer' | 'seller';
export type PartyLabels = Record<'name' | 'taxId', Rect | undefined>;

const NAME_LABEL = /(?<![务目业物位人]名)称:?/;
const FORM_EDGE_LABEL = new RegExp(
  `${ISSUE_DATE_LABEL.source}|名称|统一社会|价税合计|小写|税额|^\\*|¥`,
);
export const ORGANIZATION_NAME_PATTERN =
  /(?<=^|[\t:])(?![^\t]*税务总?局)(?:[\p{Script=Han}()]{3,}(?:公司|中心|[所院学店厂会社局部馆])|个人)(?=$|\t)/u;

const CREDIT_CODE_PATTERN = /(?<![0-9A-Z])[159][1-3]\d{6}[0-9A-Z]{10}(?![0-9A-Z])/;

// Distances are in line heights.
const BLOCK_HEIGHT = 4;
const SIDE_BY_SIDE_ROW_PITCH = 1.9;
const NAME_LABEL_WIDTH = 1.3;
/** The right block starts beyond this fraction of the form's width. */
const RIGHT_BLOCK_START = 0.45;

/** The seal over the title, or the app around a screenshot, may also yield labels and names. */
function isBelowTitle(page: TextPage, box: Rect): boolean {
  return box.y > (findHeader(page)?.y ?? 0) && !isInTitleBand(page, box);
}

function findLabelBoxes(page: TextPage, label: RegExp): Rect[] {
  return findLabels(page, label)
    .map(({ box }) => box)
    .filter((box) => isBelowTitle(page, box));
}

/** Returns the lower edge of the party block or blocks directly under the header. */
function getUpperBlockBottom(page: TextPage): number {
  const header = findHeader(page);
  // The rows of a PDF are further apart, relative to its unpadded text, than those of a photo.
  const blockHeight = BLOCK_HEIGHT * page.lineHeight * (page.isExact ? 2 : 1);
  const totalY = findTotalRow(page)?.anchor.y ?? Infinity;
  return Math.min(header ? getBottom(header) + blockHeight : Infinity, totalY);
}

function isInStackedBlock(page: TextPage, party: Party, { y }: Rect): boolean {
  const header = findHeader(page);
  const totalY = findTotalRow(page)?.anchor.y;
  const isSalesList = page.pageIndex > 0 && totalY === undefined;
  if (!header || isSalesList) return false;

  const buyerBottom = getUpperBlockBottom(page);
  return party === 'buyer' ? y > header.y && y < buyerBottom : y > (totalY ?? buyerBottom);
}

/** Returns an empty box before the first value that matches `pattern`, in place of an unreadable label. */
function inferLabel(
  page: TextPage,
  pattern: RegExp,
  isInBlock: (box: Rect) => boolean,
): Rect | undefined {
  const [value] = findText(page, pattern)
    .map(({ box }) => box)
    .filter((box) => isInBlock(box) && isBelowTitle(page, box))
    .sort((first, second) => first.x + first.y - (second.x + second.y));
  return value && { ...value, width: 0 };
}

/** The buyer block is above the item table and the seller block is below the total. */
export function findStackedLabels(page: TextPage, party: Party): PartyLabels {
  const isInBlock = (box: Rect): boolean => isInStackedBlock(page, party, box);
  const taxId = findLabelBoxes(page, TAX_ID_LABEL).find(isInBlock);
  // The two labels end at the same x, one row apart, so either gives the position of the other.
  const name =
    findLabelBoxes(page, NAME_LABEL).find(
      (box) => isInBlock(box) && (!taxId || box.x < getRight(taxId)),
    ) ??
    (taxId
      ? { ...taxId, y: taxId.y - getRowPitch(page) }
      : inferLabel(page, ORGANIZATION_NAME_PATTERN, isInBlock));
  return { name, taxId: taxId ?? (name && { ...name, y: name.y + getRowPitch(page) }) };
}

/** The buyer block is on the left, except on invoices that the buyer issues (收购). */
export function findSideBySideLabels(page: TextPage, party: Party): PartyLabels {
  const form = getBoundingRect(findLabels(page, FORM_EDGE_LABEL).map(({ box }) => box));
  const isOnLeft = ({ x }: Rect): boolean => x < form.x + RIGHT_BLOCK_START * form.width;
  const taxIds = findLabelBoxes(page, TAX_ID_LABEL);
  const bottom = (taxIds[0]?.y ?? getUpperBlockBottom(page)) + getRowPitch(page);
  // OCR misreads the vertical captions, so on a photo they count only beside the 收购 mark.
  const isSellerOnLeft =
    (page.isExact || hasLabel(page, /收购/)) &&
    findLabelBoxes(page, /^[销售](?!项)/).some((box) => isOnLeft(box) && box.y < bottom);
  const leftParty: Party = isSellerOnLeft ? 'seller' : 'buyer';
  const isInBlock = (box: Rect): boolean =>
    box.y < bottom && isOnLeft(box) === (party === leftParty);

  const creditCodeLabel = findLabelBoxes(page, /统一社会/).find(isInBlock);
  const nameAboveCreditCode = creditCodeLabel && {
    ...creditCodeLabel,
    y: creditCodeLabel.y - SIDE_BY_SIDE_ROW_PITCH * getRowPitch(page),
    width: NAME_LABEL_WIDTH * creditCodeLabel.height,
  };
  return {
    name:
      findLabelBoxes(page, NAME_LABEL).find(isInBlock) ??
      inferLabel(page, ORGANIZATION_NAME_PATTERN, isInBlock) ??
      nameAboveCreditCode,
    // A credit code that does not fit beside its label is printed under it.
    taxId: inferLabel(page, CREDIT_CODE_PATTERN, isInBlock) ?? taxIds.find(isInBlock),
  };
}
