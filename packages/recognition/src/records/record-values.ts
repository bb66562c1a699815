import {
  findDescendants,
  getChildren,
  getText,
  type NamedValue,
  type XmlElement,
} from '@shipiao/documents';
import { normalizeIdentifier, normalizeText, parseDate, parseYuan } from '@shipiao/domain';

const CHECK_CODE_SUFFIX_LENGTH = 6;
const TAX_RATE_DECIMALS = 4;
/** Longer than any remark that an issuing system accepts. */
const MAX_VALUE_LENGTH = 500;

/** Parses "0.13", "13%" or "13.00%". An exempt item has the rate 0. */
function parseTaxRate(text: string): number | null {
  if (/免税|不征税|^\*+$/.test(text)) return 0;
  const [, digits, percentSign] = /^(\d*\.?\d+)(%?)$/.exec(text) ?? [];
  if (digits === undefined) return null;
  const value = Number(digits);
  const rate = percentSign || value >= 1 ? value / 100 : value;
  return rate < 1 ? Number(rate.toFixed(TAX_RATE_DECIMALS)) : null;
}

/** The non-empty values of a record by name. A getter given several names uses the first present. */
export class RecordValues {
  private readonly valuesByName = new Map<string, string[]>();

  constructor(namedValues: NamedValue[]) {
    for (const { name, value } of namedValues) {
      const text = normalizeText(value.normalize('NFC').trim().slice(0, MAX_VALUE_LENGTH));
      if (text === '') continue;
      const values = this.valuesByName.get(name) ?? [];
      values.push(text);
      this.valuesByName.set(name, values);
    }
  }

  getTexts(...names: string[]): string[] {
    return names.map((name) => this.valuesByName.get(name)).find(Boolean) ?? [];
  }

  getText(...names: string[]): string | null {
    return this.getTexts(...names)[0] ?? null;
  }

  getIdentifier(...names: string[]): string | null {
    return normalizeIdentifier(this.getText(...names) ?? '') || null;
  }

  getCheckCodeSuffix(...names: string[]): string | null {
    return this.getIdentifier(...names)?.slice(-CHECK_CODE_SUFFIX_LENGTH) ?? null;
  }

  getDate(...names: string[]): string | null {
    return parseDate(this.getText(...names) ?? '');
  }

  /** Uses the last occurrence: earlier pages of an OFD tag their subtotals with the same name. */
  getAmount(...names: string[]): number | null {
    const text = normalizeIdentifier(this.getTexts(...names).at(-1) ?? '');
    return /^¥?\*+$/.test(text) ? 0 : parseYuan(text);
  }

  /** Returns null unless all line items have the same rate. */
  getTaxRate(...names: string[]): number | null {
    const rates = new Set(
      this.getTexts(...names)
        .map(normalizeIdentifier)
        .map(parseTaxRate),
    );
    const [rate = null] = rates;
    return rates.size === 1 ? rate : null;
  }

  hasMatch(name: string, pattern: RegExp): boolean {
    return this.getTexts(name).some((text) => pattern.test(text));
  }
}

/** Makes each leaf element available as "Name" and as "Parent/Name". */
export function readXmlValues(root: XmlElement): RecordValues {
  const leaves = findDescendants(root, '*').filter((element) => getChildren(element).length === 0);
  return new RecordValues(
    leaves.flatMap((leaf) => {
      const value = getText(leaf);
      return [
        { name: `${leaf.localName}`, value },
        { name: `${leaf.parentNode?.localName}/${leaf.localName}`, value },
      ];
    }),
  );
}
