export const REIMBURSEMENT_ERROR_STATUSES = {
  invoice_already_claimed: 409,
  invoice_not_claimable: 409,
  reimbursement_paid: 409,
} as const;
