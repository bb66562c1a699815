import { createInvoiceReference, type InvoiceRecord } from './invoice-record';
import { parseAirportName } from '../layouts/electronic/airport-name';
import { INTERNATIONAL_STATION } from '../layouts/electronic/railway-ticket';

import type { RecordValues } from './record-values';
import type { InvoiceFields } from '@shipiao/domain';

function readPurchaser(values: RecordValues): Partial<InvoiceFields> {
  return {
    buyerName: values.getText('NameOfPurchaser'),
    buyerTaxId: values.getIdentifier('UnifiedSocialCreditCodeOfPurchaser'),
  };
}

/** The `rai` XBRL taxonomy. It holds the tax, which a railway e-ticket does not print. */
export function readRailwayRecord(values: RecordValues): InvoiceRecord | null {
  const invoiceNumber = values.getIdentifier('ElectronicInvoiceRailwayETicketNumber');
  if (invoiceNumber === null) return null;
  const getStation = (name: string): string | undefined => values.getText(name)?.replace(/站$/, '');
  return {
    fields: {
      type: 'train',
      invoiceNumber,
      issueDate: values.getDate('DateOfIssue'),
      amountExclTax: values.getAmount('TotalAmountExcludingTax'),
      taxAmount: values.getAmount('TaxAmount'),
      totalAmount: values.getAmount('Fare'),
      fareAmount: values.getAmount('Fare'),
      taxRate: values.getTaxRate('TaxRate'),
      ...readPurchaser(values),
      passengerName: values.getText('Name'),
      travelDate: values.getDate('TravelDate'),
      origin: getStation('DepartureStation'),
      destination: getStation('DestinationStation'),
      isPassengerTransport: true,
      isInternational: ['DepartureStation', 'DestinationStation'].some((name) =>
        values.hasMatch(name, INTERNATIONAL_STATION),
      ),
      isRefundFee: values.hasMatch('TypeOfBusiness', /退/),
    },
    reversedInvoice: createInvoiceReference(null, values.getIdentifier('NumberOfOriginalInvoice')),
    remark: values.getText('Remarks'),
  };
}

/** The `atr` XBRL taxonomy. Stations and dates repeat for each leg. */
export function readAirRecord(values: RecordValues): InvoiceRecord | null {
  const invoiceNumber = values.getIdentifier('ElectronicInvoiceAirTransportReceiptNumber');
  if (invoiceNumber === null) return null;
  const getAirports = (name: string): string[] =>
    values.getTexts(name).flatMap((text) => parseAirportName(text) ?? []);
  return {
    fields: {
      type: 'air_itinerary',
      invoiceNumber,
      issueDate: values.getDate('IssueDate'),
      taxAmount: values.getAmount('VatTaxAmount'),
      totalAmount: values.getAmount('TotalAmount'),
      fareAmount: values.getAmount('Fare'),
      fuelSurcharge: values.getAmount('FuelSurcharge'),
      taxRate: values.getTaxRate('VatRate'),
      sellerName: values.getText('IssueParty', 'NameOfSeller'),
      ...readPurchaser(values),
      passengerName: values.getText('PassengerName'),
      travelDate: values.getDate('CarrierDate'),
      origin: getAirports('DepartureStation')[0],
      destination: getAirports('DestinationStation').at(-1),
      isPassengerTransport: true,
      isInternational: values.hasMatch('MarkingOfDomesticOrInternational', /国际|地区|^I/),
    },
  };
}
