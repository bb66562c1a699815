/** The statuses that a verification source can return. */
export const SOURCE_STATUSES = [
  'genuine',
  'mismatch',
  'not_found',
  'voided',
  'red_reversed',
] as const;

export type SourceStatus = (typeof SOURCE_STATUSES)[number];

export const VERIFY_STATUSES = [
  'unchecked',
  'checking',
  ...SOURCE_STATUSES,
  'failed',
  'not_verifiable',
] as const;

export type VerifyStatus = (typeof VERIFY_STATUSES)[number];

export const RISK_FLAGS = [
  'seller_dishonest',
  'buyer_title_mismatch',
  'buyer_taxid_mismatch',
] as const;

export type RiskFlag = (typeof RISK_FLAGS)[number];

/** `verifiedAt` is set exactly while the latest check has a response, and so a certificate. */
export function hasCertificate(invoice: { verifiedAt: string | null }): boolean {
  return invoice.verifiedAt !== null;
}
