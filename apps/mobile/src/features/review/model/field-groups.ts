import {
  isDigitalType,
  isVatType,
  type InvoiceFieldName,
  type InvoiceFields,
  type InvoiceType,
} from '@shipiao/domain';

const FLAG_FIELD_NAMES = ['isPassengerTransport', 'isInternational', 'isRefundFee'] as const;

export type FlagFieldName = (typeof FLAG_FIELD_NAMES)[number];
export type DateFieldName = 'issueDate' | 'travelDate';
export type TextFieldName = Exclude<InvoiceFieldName, 'type' | FlagFieldName | DateFieldName>;
type FieldGroupName = 'key' | 'amounts' | 'parties' | 'trip';

export interface FieldGroup {
  name: FieldGroupName;
  /** The fields of one row are shown side by side. */
  rows: Exclude<InvoiceFieldName, 'type'>[][];
  /** An optional group is collapsed until it is opened or one of its fields needs attention. */
  isOptional: boolean;
}

export function isTicketType(type: InvoiceType): boolean {
  return !isVatType(type) && !isDigitalType(type);
}

function isTripType(type: InvoiceType): boolean {
  return type === 'train' || type === 'air_itinerary';
}

/** Returns the fields that invoices of `type` never print. */
export function getInapplicableFields(type: InvoiceType): InvoiceFieldName[] {
  const names: InvoiceFieldName[] = [];
  if (isDigitalType(type) || isTripType(type)) names.push('invoiceCode');
  if (type !== 'vat_ordinary') names.push('checkCodeLast6');
  if (type !== 'air_itinerary') names.push('fuelSurcharge');
  return names;
}

const GROUP_ROWS: Record<FieldGroupName, FieldGroup['rows']> = {
  key: [['totalAmount'], ['issueDate'], ['invoiceCode'], ['invoiceNumber'], ['checkCodeLast6']],
  amounts: [['amountExclTax', 'taxAmount'], ['taxRate']],
  parties: [['sellerName'], ['sellerTaxId'], ['buyerName'], ['buyerTaxId']],
  trip: [
    ['passengerName'],
    ['travelDate'],
    ['origin', 'destination'],
    ['fareAmount', 'fuelSurcharge'],
    ...FLAG_FIELD_NAMES.map((name) => [name]),
  ],
};

/** Returns the form's groups for `type`, in display order. `storedFields` are the unedited values. */
export function getFieldGroups(type: InvoiceType, storedFields: InvoiceFields): FieldGroup[] {
  const inapplicableFields = getInapplicableFields(type);
  const groupNames: FieldGroupName[] = isTripType(type)
    ? ['key', 'trip', 'amounts', 'parties']
    : ['key', 'amounts', 'parties', 'trip'];

  return groupNames.map((name) => {
    const rows = GROUP_ROWS[name]
      .map((row) => row.filter((fieldName) => !inapplicableFields.includes(fieldName)))
      .filter((row) => row.length > 0);
    const isEmpty = rows.flat().every((fieldName) => storedFields[fieldName] === null);
    const isOptional =
      name === 'trip' ? !isTripType(type) : name !== 'key' && isTicketType(type) && isEmpty;
    return { name, rows, isOptional };
  });
}

/** Returns every visible field, from top to bottom. */
export function getFieldOrder(groups: FieldGroup[]): InvoiceFieldName[] {
  return ['type', ...groups.flatMap((group) => group.rows.flat())];
}
