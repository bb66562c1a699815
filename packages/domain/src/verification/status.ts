export const VERIFY_STATUSES = [
  'unchecked',
  'checking',
  'genuine',
  'mismatch',
  'not_found',
  'voided',
  'red_reversed',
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
