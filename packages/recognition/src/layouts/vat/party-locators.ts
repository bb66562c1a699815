import {
  findSideBySideLabels,
  findStackedLabels,
  type Party,
  type PartyLabels,
} from './party-labels';
import {
  findCandidates,
  findValueAfter,
  getBoundingRect,
  getCenterY,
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
const VALUE_TOLERANCE = { maxRowOffset: 1.1, maxGap: 7 };
const MAX_WRAPPED_LINE_OFFSET = 1.6;

const NAME_START = String.raw`(?<=^|[\t:;] ?|名称|(?:^|\t)称|识别号)`;
const FORM_TEXT = String.raw`[^\t:]{0,5}名称|称|[^\t:]*(?:纳税人|识别号|验码|机器编|信用代码|[拾佰仟]圆|[圆角]整)|地.?址`;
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
    String.raw`${PARTY_NAME_FORMAT.pattern.source}|(?<=^|\t)[\p{Script=Han})](?=$|\t)`,
    'u',
  ),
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
