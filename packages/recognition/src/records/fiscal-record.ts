import { isTaxIdFormatValid } from '@shipiao/domain';

import type { InvoiceRecord } from './invoice-record';
import type { RecordValues } from './record-values';

/** The XML of an electronic fiscal receipt (财政电子票据), whose root is also named `EInvoice`. */
export function readFiscalRecord(values: RecordValues): InvoiceRecord | null {
  const invoiceNumber = values.getIdentifier('EInvoiceNumber');
  if (invoiceNumber === null) return null;
  // An individual payer's code is a masked citizen ID number.
  const payerCode = values.getIdentifier('PayerPartyCode') ?? '';
  return {
    fields: {
      type: 'other',
      invoiceCode: values.getIdentifier('EInvoiceCode'),
      invoiceNumber,
      issueDate: values.getDate('IssueDate'),
      checkCodeLast6: values.getText('RandomNumber'),
      totalAmount: values.getAmount('Main/TotalAmount'),
      sellerName: values.getText('InvoicingPartyName'),
      buyerName: values.getText('PayerPartyName'),
      buyerTaxId: isTaxIdFormatValid(payerCode) ? payerCode : null,
    },
    itemNames: values.getTexts('ItemName'),
  };
}
