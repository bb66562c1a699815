import type { InboxMessage } from '@shipiao/domain';

/** Returns true if `message` repeated files that were imported before, and held nothing else. */
export function isRepeatedMessage({ invoiceCount, skippedParts }: InboxMessage): boolean {
  return (
    invoiceCount === 0 &&
    skippedParts.length > 0 &&
    skippedParts.every(({ errorCode }) => errorCode === 'duplicate_file')
  );
}

/** Returns true if an invoice in `message` may have been missed, even beside imported ones. */
export function needsAttention(message: InboxMessage): boolean {
  const { result, skippedParts } = message;
  if (result !== 'imported') return !isRepeatedMessage(message);
  return skippedParts.some(({ errorCode }) => errorCode !== 'duplicate_file');
}
