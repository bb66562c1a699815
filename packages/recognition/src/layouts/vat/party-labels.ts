import {
  findHeader,
  findTotalRow,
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
const FORM_EDGE_LABEL = new RegExp(`${ISSUE_DATE_LABEL.source}|名称|统一社会|价税合计|小写|税额`);
const ORGANIZATION_NAME_PATTERN =
  /(?<=^|[\t:])(?![^\t]*税务总?局)(?:[\p{Script=Han}()]{3,}(?:公司|中心|[所院学店厂会社局部馆])|个人)(?=$|\t)/u;

// Distances are in line heights.
const STACKED_BLOCK_HEIGHT = 4;
const SIDE_BY_SIDE_ROW_PITCH = 1.9;
const NAME_LABEL_WIDTH = 1.3;
/** The right block starts beyond this fraction of the form's width. */
const RIGHT_BLOCK_START = 0.45;

/** The text of the seal over the title often comes out as a label, so the title band is left out. */
function findLabelBoxes(page: TextPage, label: RegExp): Rect[] {
  return findLabels(page, label)
    .map(({ box }) => box)
    .filter((box) => !isInTitleBand(page, box));
}

function isInStackedBlock(page: TextPage, party: Party, { y }: Rect): boolean {
  const header = findHeader(page);
  const totalY = findTotalRow(page)?.anchor.y;
  const isSalesList = page.pageIndex > 0 && totalY === undefined;
  if (!header || isSalesList) return false;

  // The rows of a PDF are further apart, relative to its unpadded text, than those of a photo.
  const blockHeight = STACKED_BLOCK_HEIGHT * page.lineHeight * (page.isExact ? 2 : 1);
  const buyerBottom = Math.min(getBottom(header) + blockHeight, totalY ?? Infinity);
  return party === 'buyer' ? y > header.y && y < buyerBottom : y > (totalY ?? buyerBottom);
}

/** Returns an empty box before the leftmost organization name, for a block whose labels are unreadable. */
function inferNameLabel(page: TextPage, isInBlock: (box: Rect) => boolean): Rect | undefined {
  const [name] = findText(page, ORGANIZATION_NAME_PATTERN)
    .map(({ box }) => box)
    .filter((box) => isInBlock(box) && !isInTitleBand(page, box))
    .sort((first, second) => first.x + first.y - (second.x + second.y));
  return name && { ...name, width: 0 };
}

/** The buyer block is above the item table and the seller block is below the total. */
export function findStackedLabels(page: TextPage, party: Party): PartyLabels {
  const isInBlock = (box: Rect): boolean => isInStackedBlock(page, party, box);
  const taxId = findLabelBoxes(page, TAX_ID_LABEL).find(isInBlock);
  // The two labels end at the same x, one row apart, so either gives the position of the other.
  const name =
    findLabelBoxes(page, NAME_LABEL).find(
      (box) => isInBlock(box) && (!taxId || box.x < getRight(taxId)),
    ) ?? (taxId ? { ...taxId, y: taxId.y - taxId.height } : inferNameLabel(page, isInBlock));
  return { name, taxId: taxId ?? (name && { ...name, y: name.y + name.height }) };
}

/** The buyer block is on the left, except on invoices that the buyer issues (收购). */
export function findSideBySideLabels(page: TextPage, party: Party): PartyLabels {
  const form = getBoundingRect(findLabels(page, FORM_EDGE_LABEL).map(({ box }) => box));
  const isOnLeft = ({ x }: Rect): boolean => x < form.x + RIGHT_BLOCK_START * form.width;
  const taxIds = findLabelBoxes(page, TAX_ID_LABEL);
  const bottom = (taxIds[0]?.y ?? findTotalRow(page)?.anchor.y ?? Infinity) + page.lineHeight;
  // OCR misreads the vertical captions, so on a photo they count only beside the 收购 mark.
  const isSellerOnLeft =
    (page.isExact || hasLabel(page, /收购/)) &&
    findLabelBoxes(page, /^[销售](?!项)/).some((box) => isOnLeft(box) && box.y < bottom);
  const leftParty: Party = isSellerOnLeft ? 'seller' : 'buyer';
  const isInBlock = (box: Rect): boolean =>
    box.y < bottom && isOnLeft(box) === (party === leftParty);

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
}
