export const REIMBURSEMENT_ERROR_STATUSES = {
  invoice_already_claimed: 409,
  invoice_not_claimable: 409,
  invalid_state_transition: 409,
  reimbursement_changed: 409,
  reimbursement_empty: 409,
  reimbursement_paid: 409,
} as const;
