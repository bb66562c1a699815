import type { RegionOptions } from '../page-content';
import type { ValueFormat } from './formats/value-format';
import type { TextPage } from './text/text-page';
import type { Rect } from '@shipiao/documents';
import type { InvoiceFieldName, InvoiceFields, InvoiceType } from '@shipiao/domain';

export type FieldValue = string | number | boolean;
export type ValueOf<Name extends InvoiceFieldName> = NonNullable<InvoiceFields[Name]>;

/** One recognition of one printed occurrence of a field. */
export interface Candidate<Value = FieldValue> {
  /** Null if the field is expected in `box` but its text is missing or malformed. */
  value: Value | null;
  /** The matched text. Empty if `box` is a region in which no text matched. */
  text: string;
  /** The probability that the text was recognized correctly. */
  confidence: number;
  /** The probability that the text in `box` is this field and not another. */
  weight: number;
  pageIndex: number;
  box: Rect;
  /** True if `box` may hold several lines, which must be detected before they are recognized. */
  needsDetection?: boolean;
  /** True if the value was joined from several lines. A retry would return only one of them. */
  isWrapped?: boolean;
  format: ValueFormat<Value>;
}

export type Locator<Value> = (page: TextPage) => Candidate<Value>[];

/** A vote for a layout. A pattern is matched against rows without separators. */
export interface Marker {
  test: RegExp | ((page: TextPage) => boolean);
  /** Natural-log odds; negative for text that the layout never prints. */
  weight: number;
}

export interface Estimate<Value = FieldValue> {
  value: Value;
  confidence: number;
}

export interface CrossCheckContext {
  pages: readonly TextPage[];
  /** Returns the values of a field from its own candidates, the most probable first. */
  getEstimates<Name extends InvoiceFieldName>(name: Name): Estimate<ValueOf<Name>>[];
  /** The same for an amount field or an auxiliary amount. */
  getAmountEstimates(name: string): Estimate<number>[];
}

/** A value computed from other fields. It is never trusted unless a candidate agrees. */
interface Derivation extends Estimate {
  field: string;
}

/** Multiplies the odds of a value: above 1 confirms it, below 1 makes it implausible. */
interface OddsAdjustment {
  field: string;
  value: FieldValue;
  oddsFactor: number;
}

export type Finding = Derivation | OddsAdjustment;
export type CrossCheck = (context: CrossCheckContext) => Finding[];

export type FieldLocators = { [Name in InvoiceFieldName]?: Locator<ValueOf<Name>>[] };

export interface Layout {
  name: string;
  type: InvoiceType;
  /** The layout with the highest sum of matching weights is used, if the sum is at least 5. */
  markers: Marker[];
  /** All locators of a field run. Candidates at different positions confirm each other. */
  fields: FieldLocators;
  /** Amounts that are not invoice fields but take part in a cross-check. */
  auxiliaryAmounts?: Record<string, Locator<number>[]>;
  crossChecks?: CrossCheck[];
  /** Fields that are always printed. A missing one is searched for and gets confidence 0. */
  requiredFields: InvoiceFieldName[];
  constants?: Partial<InvoiceFields>;
  /** Maps a field to the field whose result it takes when it has none of its own. */
  fallbackFields?: Partial<Record<InvoiceFieldName, InvoiceFieldName>>;
  /** Replaces the default sequence of image filters for recognizing a field again. */
  retryOptions?: Partial<Record<string, readonly RegionOptions[]>>;
}
