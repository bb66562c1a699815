import { locateCheckCode } from './header-locators';
import {
  findSideBySideLabels,
  findStackedLabels,
  ORGANIZATION_NAME_PATTERN,
  type Party,
  type PartyLabels,
} from './party-labels';
import {
  containsCenter,
  findCandidates,
  findValueAfter,
  getCenterY,
  joinLines,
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

type LabelFinder = (page: TextPage, party: Party) => PartyLabels;

// Distances are in label heights.
const ROW_TOLERANCE = { maxRowOffset: 1.1, maxGap: 7 };
const DRIFT_TOLERANCE = { maxRowOffset: 1.6, maxGap: 7 };
const MAX_WRAPPED_LINE_OFFSET = 1.6;

const UNCERTAIN_NAME_WEIGHT = 0.8;

const NAME_START = String.raw`(?<=^|[\t:;] ?|名称|(?:^|(?<!:)\t)称|识别号)`;
const FORM_TEXT = String.raw`[^\t:]{0,5}名称|(?<!:\s?)称|[^\t:]*(?:纳税人|识别号|验码|机器编|信用代码|[拾佰仟]圆|[圆角]整|\d{7})|地.?址`;
// A long name reaches the vertical caption of the next block: 销售方信息, 密码区 or 备注.
const NAME_END = String.raw`(?=$|\t|(?<=[司店站部厂所院心)])[销售密码备注](?!\p{Script=Han})|[销售]?名称:)`;

export const PARTY_NAME_FORMAT: ValueFormat<string> = {
  ...NAME_FORMAT,
  pattern: new RegExp(
    String.raw`${NAME_START}(?!${FORM_TEXT})(?![\dA-Z]*\d{4})(?=[^\t]*\p{L}{2})[\p{L}\d(][^\t:;<>]*?[\p{L}\d).]${NAME_END}`,
    'u',
  ),
};

/** The last line of a wrapped name may be a single character. */
const WRAPPED_NAME_FORMAT: ValueFormat<string> = {
  ...NAME_FORMAT,
  pattern: new RegExp(
    String.raw`${PARTY_NAME_FORMAT.pattern.source}|(?<=^|[\t:])[\p{Script=Han})](?=$|\t)`,
    'u',
  ),
};

/** Joins the lines of a name that wraps inside its cell, which ends at `bottom`. */
function joinWrappedName(
  page: TextPage,
  name: Candidate<string>,
  bottom: number,
): Candidate<string> {
  const lines = findCandidates(page, WRAPPED_NAME_FORMAT).filter(
    ({ box }) =>
      Math.abs(box.x - name.box.x) < name.box.height / 2 &&
      Math.abs(getCenterY(box) - getCenterY(name.box)) <
        MAX_WRAPPED_LINE_OFFSET * name.box.height &&
      getCenterY(box) < bottom,
  );
  return joinLines(lines) ?? name;
}

function locateTaxId(findPartyLabels: LabelFinder, party: Party): Locator<string> {
  return (page) => {
    const label = findPartyLabels(page, party).taxId;
    if (!label) return [];
    const taxId = findValueAfter(page, label, TAX_ID_FORMAT, DRIFT_TOLERANCE);
    const isCheckCode = locateCheckCode(page).some(
      ({ text, box }) => text && containsCenter(box, taxId.box),
    );
    return isCheckCode ? [] : [taxId];
  };
}

/**
 * The values of a block drift together, so the address may be closer to the name's label than the
 * name is. The tax ID is recognizable by its shape and gives the drift.
 */
function locateName(findPartyLabels: LabelFinder, party: Party): Locator<string> {
  return (page) => {
    const labels = findPartyLabels(page, party);
    if (!labels.name) return [];
    const [taxId] = locateTaxId(findPartyLabels, party)(page);
    const drift = taxId && labels.taxId ? getCenterY(taxId.box) - getCenterY(labels.taxId) : 0;
    const shiftedLabel = { ...labels.name, y: labels.name.y + drift };
    const name = findValueAfter(page, shiftedLabel, PARTY_NAME_FORMAT, ROW_TOLERANCE);
    if (name.value === null) {
      const nearbyName = findValueAfter(page, labels.name, PARTY_NAME_FORMAT, DRIFT_TOLERANCE);
      return nearbyName.value === null
        ? [name]
        : [name, { ...nearbyName, weight: UNCERTAIN_NAME_WEIGHT }];
    }
    return [joinWrappedName(page, name, taxId ? getCenterY(taxId.box) : Infinity)];
  };
}

/** The remark wraps at any character, so a name without a known ending may be incomplete. */
const locateRemarkSellerName: Locator<string> = (page) =>
  locateAfterLabel(
    /代开(?:企业|单位|个人)名称:?/,
    WRAPPED_NAME_FORMAT,
  )(page).map((name) =>
    ORGANIZATION_NAME_PATTERN.test(name.text) ? name : { ...name, weight: UNCERTAIN_NAME_WEIGHT },
  );

/** A tax office in the seller block is an agent, even if the real seller was not found. */
const locateBlockSellerName: Locator<string> = (page) =>
  locateName(
    findStackedLabels,
    'seller',
  )(page).map((name) =>
    /税务.?局/.test(name.text) ? { ...name, weight: UNCERTAIN_NAME_WEIGHT } : name,
  );

/** When a tax office issues the invoice for a seller (代开), the remark names the real seller. */
export const STACKED_PARTY_LOCATORS = {
  buyerName: [locateName(findStackedLabels, 'buyer')],
  buyerTaxId: [locateTaxId(findStackedLabels, 'buyer')],
  sellerName: [locateFirst(locateRemarkSellerName, locateBlockSellerName)],
  sellerTaxId: [
    locateFirst(
      locateAfterLabel(/代开(?:企业|单位|个人)税号:?/, TAX_ID_FORMAT),
      locateTaxId(findStackedLabels, 'seller'),
    ),
  ],
} satisfies FieldLocators;

export const SIDE_BY_SIDE_PARTY_LOCATORS: FieldLocators = {
  buyerName: [locateName(findSideBySideLabels, 'buyer')],
  buyerTaxId: [locateTaxId(findSideBySideLabels, 'buyer')],
  sellerName: [locateName(findSideBySideLabels, 'seller')],
  sellerTaxId: [locateTaxId(findSideBySideLabels, 'seller')],
};
