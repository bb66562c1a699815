import { z } from 'zod';

import { emailAddressSchema } from './email';
import { EXPORT_CONTENTS } from './export-selection';
import { generatedFileSchema } from './generated-file';
import { invoiceIdsSchema, noContentResponse, type Endpoint } from '../api/endpoint';
import { fileKeySchema } from '../files/file-key';

const exportRequestSchema = z
  .object({
    content: z.enum(EXPORT_CONTENTS),
    /** Defaults to all invoices of the account. */
    invoiceIds: invoiceIdsSchema.nullish(),
    from: z.iso.date('invalid_date').nullish(),
    to: z.iso.date('invalid_date').nullish(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    error: 'invalid_date_range',
    path: ['to'],
  });

export type ExportRequest = z.infer<typeof exportRequestSchema>;

export const exportEndpoints = {
  create: {
    method: 'POST',
    url: '/exports',
    schema: {
      summary: 'Export originals, certificates or a deduction table',
      body: exportRequestSchema,
      response: { 200: generatedFileSchema },
    },
  },
  getCapabilities: {
    method: 'GET',
    url: '/exports/capabilities',
    schema: {
      summary: 'Tell whether this server can send exports by e-mail',
      response: { 200: z.object({ canSendEmail: z.boolean() }) },
    },
  },
  sendEmail: {
    method: 'POST',
    url: '/exports/email',
    schema: {
      summary: 'Send a generated file to one address as an attachment',
      body: z.object({ key: fileKeySchema, to: emailAddressSchema }),
      response: noContentResponse,
    },
  },
} as const satisfies Record<string, Endpoint>;
