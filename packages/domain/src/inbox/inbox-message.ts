import { z } from 'zod';

export const INBOX_MESSAGE_RESULTS = ['imported', 'no_invoice', 'rejected'] as const;

/** An attachment or link that produced no invoice. */
const skippedPartSchema = z.object({
  fileName: z.string(),
  /** An API error code, or `link_unavailable`. */
  errorCode: z.string(),
  /** Set while the file can still be added with `allowUnrecognized`. */
  fileKey: z.string().nullable(),
});

export const inboxMessageSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  receivedAt: z.iso.datetime(),
  fromDomain: z.string(),
  attachmentCount: z.int(),
  invoiceCount: z.int(),
  result: z.enum(INBOX_MESSAGE_RESULTS),
  skippedParts: z.array(skippedPartSchema),
});

export type InboxMessage = z.infer<typeof inboxMessageSchema>;
