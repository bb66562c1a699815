import { z } from 'zod';

import { generatedFileSchema } from '../exports/generated-file';
import { fileKeySchema } from '../files/file-key';
import { MAX_PRINT_INVOICE_COUNT } from '../limits';

import type { Endpoint } from '../api/endpoint';

export const printEndpoints = {
  create: {
    method: 'POST',
    url: '/prints',
    schema: {
      summary: 'Merge invoices into one A4 PDF',
      body: z.object({ invoiceIds: z.array(z.uuid()).min(1).max(MAX_PRINT_INVOICE_COUNT) }),
      response: { 200: generatedFileSchema },
    },
  },
  countPages: {
    method: 'GET',
    url: '/files/:key/pages',
    schema: {
      summary: 'Count the pages of a PDF that GET /files/:key/pages/:pageIndex renders',
      params: z.object({ key: fileKeySchema }),
      response: { 200: generatedFileSchema.extend({ pageCount: z.int() }) },
    },
  },
} as const satisfies Record<string, Endpoint>;
