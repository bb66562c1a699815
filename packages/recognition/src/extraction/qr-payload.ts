import {
  isDigitalInvoiceNumber,
  isVatType,
  parseDate,
  parseYuan,
  type InvoiceFields,
  type InvoiceType,
} from '@shipiao/domain';

/** Field values from a source other than the page text. */
export interface FieldRecord {
  fields: Partial<InvoiceFields>;
  confidence: number;
}

// Error correction makes a decoded payload exact; the remaining risk is the issuer's mistake.
const VALID_CRC_CONFIDENCE = 0.999_99;
const UNCHECKED_CONFIDENCE = 0.999;

const TYPE_BY_QR_CODE: Record<string, InvoiceType> = {
  '01': 'vat_special',
  '08': 'vat_special',
  '20': 'vat_special',
  '85': 'vat_special',
  '04': 'vat_ordinary',
  '10': 'vat_ordinary',
  '11': 'vat_ordinary',
  '14': 'vat_ordinary',
  '86': 'vat_ordinary',
  '31': 'digital_special',
  '32': 'digital_ordinary',
  '51': 'train',
  '61': 'air_itinerary',
  '03': 'other',
  '15': 'other',
};

// For the type codes in neither list, it is not established whether the amount includes tax.
const CODES_WITH_AMOUNT_EXCL_TAX = ['01', '04', '08', '10', '14', '20'];
const CODES_WITH_TOTAL_AMOUNT = ['31', '32', '51', '61'];

function computeCrc16Umts(text: string): number {
  let crc = 0;
  for (const byte of Buffer.from(text)) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit += 1) crc = ((crc << 1) ^ (crc & 0x8000 ? 0x8005 : 0)) & 0xffff;
  }
  return crc;
}

function computeCrc16Modbus(text: string): number {
  let crc = 0xffff;
  for (const byte of Buffer.from(text)) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit += 1) crc = (crc >>> 1) ^ (crc & 1 ? 0xa001 : 0);
  }
  return crc;
}

/** Issuers differ in the algorithm and in whether the comma before the CRC is covered. */
function hasValidCrc(payload: string): boolean {
  const [, body, crc] = /^((?:[^,]*,){6}[^,]*),([0-9a-f]{1,4}),?$/i.exec(payload) ?? [];
  if (body === undefined || crc === undefined) return false;
  return [body, `${body},`]
    .flatMap((text) => [computeCrc16Umts(text), computeCrc16Modbus(text)])
    .includes(Number.parseInt(crc, 16));
}

function matchOrNull(text: string | null | undefined, pattern: RegExp): string | null {
  return pattern.exec(text ?? '')?.[0] ?? null;
}

/** `01,type,code,number,amount,date,checkCode,crc`, used by all VAT and digital invoices. */
function parseTaxPayload(payload: string): Partial<InvoiceFields> | null {
  const [version, typeCode = '', code, number, amount = '', date = '', checkCode] = payload
    .split(',')
    .map((part) => part.trim());
  const invoiceNumber = matchOrNull(number, /^\d{8,20}$/);
  if (version !== '01' || invoiceNumber === null) return null;
  const type = TYPE_BY_QR_CODE[typeCode];
  // A digital invoice on paper stock has two numbers, and the one printed as № is the field.
  const isSecondNumber =
    type !== undefined && isVatType(type) && isDigitalInvoiceNumber(invoiceNumber);
  return {
    type,
    invoiceCode: matchOrNull(code, /^(?:\d{10}|\d{12})$/),
    invoiceNumber: isSecondNumber ? null : invoiceNumber,
    issueDate: parseDate(date),
    checkCodeLast6: matchOrNull(checkCode, /(?<=^\d{14})\d{6}$/),
    amountExclTax: CODES_WITH_AMOUNT_EXCL_TAX.includes(typeCode) ? parseYuan(amount) : null,
    totalAmount: CODES_WITH_TOTAL_AMOUNT.includes(typeCode) ? parseYuan(amount) : null,
  };
}

/** The verification URL of a Shenzhen blockchain invoice. It is parsed and never requested. */
function parseBlockchainPayload(payload: string): Partial<InvoiceFields> | null {
  const invoiceNumber = matchOrNull(payload, /(?<=^https?:\/\/bcfp\..*[?&]bill_num=)\d{8}(?!\d)/);
  return invoiceNumber === null ? null : { type: 'vat_ordinary', invoiceNumber };
}

const FISCAL_PAYLOAD_PATTERNS = [
  /^CZ-EI-\d+,[^,]*,(?<code>\d{8}),(?<number>\d{10}),(?<checkCode>\w{6}),(?<date>[^,]*),(?<total>[^,]*)/,
  /^(?<code>\d{8}),(?<number>\d{10}),(?<total>[^,]*),(?<date>[^,]*)/,
  /^https?:\/\/.*\/(?<code>\d{8})\/(?<number>\d{10})\/(?<checkCode>\w{6})$/,
];

/** The three grammars of electronic fiscal receipts (财政电子票据). */
function parseFiscalPayload(payload: string): Partial<InvoiceFields> | null {
  const groups = FISCAL_PAYLOAD_PATTERNS.map((pattern) => pattern.exec(payload)?.groups).find(
    Boolean,
  );
  if (!groups) return null;
  return {
    type: 'other',
    invoiceCode: groups.code,
    invoiceNumber: groups.number,
    checkCodeLast6: groups.checkCode,
    issueDate: parseDate(groups.date ?? ''),
    totalAmount: parseYuan(groups.total ?? ''),
  };
}

/** Returns the fields in an invoice's QR payload, or null for any other payload. */
export function parseQrPayload(rawPayload: string): FieldRecord | null {
  const payload = rawPayload.trim();
  const fields =
    parseTaxPayload(payload) ?? parseBlockchainPayload(payload) ?? parseFiscalPayload(payload);
  if (fields === null) return null;
  return { fields, confidence: hasValidCrc(payload) ? VALID_CRC_CONFIDENCE : UNCHECKED_CONFIDENCE };
}
