export const EXPORT_ERROR_STATUSES = {
  attachment_too_large: 413,
  too_many_invoices: 413,
  email_rejected: 422,
  email_limit_reached: 429,
  email_not_configured: 503,
  email_unavailable: 503,
} as const;
