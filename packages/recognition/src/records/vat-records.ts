import {
  isDigitalInvoiceNumber,
  normalizeIdentifier,
  type InvoiceFields,
  type InvoiceType,
} from '@shipiao/domain';

import { parseQrPayload } from '../extraction';
import { createInvoiceReference, type InvoiceRecord } from './invoice-record';
import { parseInvoiceCode } from '../layouts/vat/invoice-code';
import { ITEM_FLAG_PATTERNS } from '../layouts/vat/item-patterns';

import type { RecordValues } from './record-values';

const SPECIAL_LABEL_CODE = '01';

function getVatType(invoiceNumber: string, isSpecial: boolean): InvoiceType {
  if (isDigitalInvoiceNumber(invoiceNumber)) {
    return isSpecial ? 'digital_special' : 'digital_ordinary';
  }
  return isSpecial ? 'vat_special' : 'vat_ordinary';
}

function parseTypeName(invoiceNumber: string, typeName: string | null): InvoiceType | undefined {
  if (typeName === null) return undefined;
  if (/机动车|二手车/.test(typeName)) return 'other';
  return getVatType(invoiceNumber, typeName.includes('专用'));
}

function parseCodeType(invoiceCode: string | null): InvoiceType | undefined {
  const variant = parseInvoiceCode(invoiceCode ?? '')?.variant;
  return variant === 'vat_special' || variant === 'vat_ordinary' ? variant : undefined;
}

function readTransportFlags(descriptions: string[]): Partial<InvoiceFields> {
  const flags = Object.entries(ITEM_FLAG_PATTERNS).map(([name, pattern]) => [
    name,
    descriptions.some((description) => pattern.test(normalizeIdentifier(description))),
  ]);
  return Object.fromEntries(flags);
}

/** The `EInvoice` XML of fully digital invoices. */
export function readDigitalRecord(values: RecordValues): InvoiceRecord | null {
  const invoiceNumber = values.getIdentifier(
    'TaxSupervisionInfo/InvoiceNumber',
    'EIid',
    'xbrl/InvoiceNumber',
  );
  if (invoiceNumber === null) return null;
  const typeCode = values.getText('GeneralOrSpecialVAT/LabelCode');
  const typeName = values.getText('GeneralOrSpecialVAT/LabelName');
  return {
    fields: {
      type:
        parseTypeName(invoiceNumber, typeName) ??
        (typeCode ? getVatType(invoiceNumber, typeCode === SPECIAL_LABEL_CODE) : undefined),
      invoiceCode: values.getIdentifier('TaxSupervisionInfo/InvoiceCode'),
      invoiceNumber,
      issueDate: values.getDate('TaxSupervisionInfo/IssueTime', 'RequestTime'),
      amountExclTax: values.getAmount('TotalAmWithoutTax'),
      taxAmount: values.getAmount('TotalTaxAm'),
      totalAmount: values.getAmount('TotalTax-includedAmount'),
      taxRate: values.getTaxRate('TaxRate'),
      sellerName: values.getText('SellerName'),
      sellerTaxId: values.getIdentifier('SellerIdNum'),
      buyerName: values.getText('BuyerName'),
      buyerTaxId: values.getIdentifier('BuyerIdNum'),
      passengerName: values.getText('Traveler'),
      travelDate: values.getDate('TravelDate'),
      origin: values.getText('PassengerTransportation/Departure'),
      destination: values.getText('PassengerTransportation/Destination'),
      ...readTransportFlags([...values.getTexts('LabelName'), ...values.getTexts('ItemName')]),
    },
    itemNames: values.getTexts('ItemName'),
    remark: values.getText('Remark'),
  };
}

/**
 * The `eInvoice` XML of invoices with a code. The custom tags of an OFD use the same names, and its
 * custom data the Chinese ones.
 */
export function readTaggedRecord(values: RecordValues): InvoiceRecord | null {
  const invoiceNumber = values.getIdentifier('发票号码', 'InvoiceNo');
  if (invoiceNumber === null) return null;
  const invoiceCode = values.getIdentifier('发票代码', 'InvoiceCode');
  // TypeCode does not distinguish special from ordinary invoices.
  const qrType = parseQrPayload(values.getText('GraphCode') ?? '')?.fields.type;
  return {
    fields: {
      type: qrType ?? parseCodeType(invoiceCode),
      invoiceCode,
      invoiceNumber,
      issueDate: values.getDate('开票日期', 'IssueDate'),
      checkCodeLast6: values.getCheckCodeSuffix('校验码', 'InvoiceCheckCode'),
      amountExclTax: values.getAmount('合计金额', 'TaxExclusiveTotalAmount'),
      taxAmount: values.getAmount('合计税额', 'TaxTotalAmount'),
      totalAmount: values.getAmount('价税合计', 'TaxInclusiveTotalAmount'),
      taxRate: values.getTaxRate('TaxScheme'),
      sellerName: values.getText('销售方名称', 'SellerName'),
      sellerTaxId: values.getIdentifier('销售方纳税人识别号', 'SellerTaxID'),
      buyerName: values.getText('购买方名称', 'BuyerName'),
      buyerTaxId: values.getIdentifier('购买方纳税人识别号', 'BuyerTaxID'),
      ...readTransportFlags(values.getTexts('Item')),
    },
    reversedInvoice: createInvoiceReference(
      values.getIdentifier('OriginalInvoiceCode'),
      values.getIdentifier('OriginalInvoiceNo'),
    ),
    itemNames: values.getTexts('Item'),
    remark: values.getText('Note'),
  };
}

/** The `inv` XBRL taxonomy of the Ministry of Finance. */
export function readXbrlVatRecord(values: RecordValues): InvoiceRecord | null {
  const invoiceNumber = values.getIdentifier('NumberOfInvoice');
  if (invoiceNumber === null) return null;
  const getTaxId = (party: string): string | null =>
    values.getIdentifier(`TaxpayerIdentificationNumberUnifiedSocialCreditCodeOf${party}`);
  return {
    fields: {
      type: parseTypeName(invoiceNumber, values.getText('TypeOfInvoice')),
      invoiceCode: values.getIdentifier('CodeOfInvoice'),
      invoiceNumber,
      issueDate: values.getDate('DateOfIssue'),
      checkCodeLast6: values.getCheckCodeSuffix('IdentifyingCode'),
      amountExclTax: values.getAmount('TotalAmountExcludingTax'),
      taxAmount: values.getAmount('TotalTaxAmount'),
      totalAmount: values.getAmount('TaxIncludedAmountInFigures'),
      taxRate: values.getTaxRate('TaxRate'),
      sellerName: values.getText('NameOfSeller'),
      sellerTaxId: getTaxId('Seller'),
      buyerName: values.getText('NameOfPurchaser'),
      buyerTaxId: getTaxId('Purchaser'),
      ...readTransportFlags(values.getTexts('NameOfTaxableGoodsOrServices')),
    },
    itemNames: values.getTexts('NameOfTaxableGoodsOrServices'),
    remark: values.getText('Remarks'),
  };
}
