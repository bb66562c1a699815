export type { InvoiceRecord } from './invoice-record';
export { convertRecord, readEmbeddedRecords, readXmlRecord } from './read-records';
