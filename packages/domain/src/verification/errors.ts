export const VERIFICATION_ERROR_STATUSES = {
  verification_inputs_missing: 422,
  verification_limit_reached: 429,
} as const;
