/** Foreground polling interval, which picks up mailed invoices and other devices' changes. */
export const SYNC_INTERVAL_MS = 10_000;

/** Polling interval while a verification result is pending. */
export const CHECKING_SYNC_INTERVAL_MS = 1_000;
