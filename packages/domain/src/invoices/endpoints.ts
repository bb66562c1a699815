import { z } from 'zod';

import { INVOICE_SOURCES, invoiceSchema } from './invoice';
import { invoiceUpdateSchema } from './invoice-update';
import {
  idParamsSchema,
  invoiceIdsSchema,
  noContentResponse,
  type Endpoint,
} from '../api/endpoint';
import { fileKeySchema } from '../files/file-key';

export const invoiceEndpoints = {
  recognize: {
    method: 'POST',
    url: '/invoices/recognize',
    schema: {
      summary: 'Create a draft for each invoice in an uploaded file',
      body: z.object({
        fileKey: fileKeySchema,
        source: z.enum(INVOICE_SOURCES),
        /** If the folder no longer exists, the drafts are created in Unfiled. */
        folderId: z.uuid().nullish(),
        /** Creates an empty draft for a file that would be rejected with `no_invoice`. */
        allowUnrecognized: z.boolean().optional(),
      }),
      response: {
        200: z.object({
          invoices: z.array(invoiceSchema),
          /** Damaged or protected files in a ZIP whose other files were read. Absent on a retry. */
          skippedFileCount: z.int().optional(),
        }),
      },
    },
  },
  listChanges: {
    method: 'GET',
    url: '/invoices',
    schema: {
      summary: 'List invoices changed or deleted since a cursor',
      querystring: z.object({
        since: z.string().max(100).optional(),
        /** Returns empty `fieldBoxes`, which halves the size of a page. */
        omit: z.literal('fieldBoxes').optional(),
      }),
      response: {
        200: z.object({
          invoices: z.array(invoiceSchema),
          deletedIds: z.array(z.uuid()),
          cursor: z.string(),
          hasMore: z.boolean(),
        }),
      },
    },
  },
  get: {
    method: 'GET',
    url: '/invoices/:id',
    schema: { summary: 'Get an invoice', params: idParamsSchema, response: { 200: invoiceSchema } },
  },
  update: {
    method: 'PATCH',
    url: '/invoices/:id',
    schema: {
      summary: 'Edit an invoice or save a draft',
      params: idParamsSchema,
      body: invoiceUpdateSchema,
      response: { 200: invoiceSchema },
    },
  },
  delete: {
    method: 'DELETE',
    url: '/invoices/:id',
    schema: { summary: 'Delete an invoice', params: idParamsSchema, response: noContentResponse },
  },
  deleteMany: {
    method: 'POST',
    url: '/invoices/delete',
    schema: {
      summary: 'Delete several invoices atomically',
      body: z.object({ invoiceIds: invoiceIdsSchema }),
      response: noContentResponse,
    },
  },
  move: {
    method: 'POST',
    url: '/invoices/move',
    schema: {
      summary: 'Move invoices atomically to a folder, or to Unfiled with null',
      body: z.object({ invoiceIds: invoiceIdsSchema, folderId: z.uuid().nullable() }),
      response: { 200: z.object({ movedCount: z.int() }) },
    },
  },
  undoMove: {
    method: 'POST',
    url: '/invoices/move/undo',
    schema: {
      summary: 'Return the invoices that are still in folderId to their previous folders',
      body: z.object({
        folderId: z.uuid().nullable(),
        previousFolders: z.array(
          z.object({ folderId: z.uuid().nullable(), invoiceIds: invoiceIdsSchema }),
        ),
      }),
      response: { 200: z.object({ movedCount: z.int() }) },
    },
  },
} as const satisfies Record<string, Endpoint>;
