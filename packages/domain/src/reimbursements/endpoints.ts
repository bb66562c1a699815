import { z } from 'zod';

import {
  REIMBURSEMENT_STATES,
  reimbursementDetailsSchema,
  reimbursementSchema,
} from './reimbursement';
import {
  idParamsSchema,
  invoiceIdsSchema,
  noContentResponse,
  type Endpoint,
} from '../api/endpoint';
import { generatedFileSchema } from '../exports/generated-file';

const newReimbursementSchema = reimbursementDetailsSchema
  .partial({ department: true })
  .extend({ invoiceIds: invoiceIdsSchema });

const reimbursementUpdateSchema = reimbursementDetailsSchema
  .extend({
    /** Replaces the reimbursement's invoices. */
    invoiceIds: invoiceIdsSchema,
    /** Unlike `invoiceIds`, these two keep changes that another device made in the meantime. */
    addedInvoiceIds: invoiceIdsSchema,
    removedInvoiceIds: invoiceIdsSchema,
    state: z.enum(REIMBURSEMENT_STATES),
  })
  .partial();

export type NewReimbursement = z.infer<typeof newReimbursementSchema>;
export type ReimbursementUpdate = z.infer<typeof reimbursementUpdateSchema>;

export const reimbursementEndpoints = {
  list: {
    method: 'GET',
    url: '/reimbursements',
    schema: {
      summary: 'List reimbursements, newest first',
      response: { 200: z.object({ reimbursements: z.array(reimbursementSchema) }) },
    },
  },
  create: {
    method: 'POST',
    url: '/reimbursements',
    schema: {
      summary: 'Create a draft reimbursement',
      body: newReimbursementSchema,
      response: { 200: reimbursementSchema },
    },
  },
  update: {
    method: 'PATCH',
    url: '/reimbursements/:id',
    schema: {
      summary: 'Edit a reimbursement, which returns it to draft, or advance its state',
      params: idParamsSchema,
      body: reimbursementUpdateSchema,
      response: { 200: reimbursementSchema },
    },
  },
  delete: {
    method: 'DELETE',
    url: '/reimbursements/:id',
    schema: {
      summary: 'Delete an unpaid reimbursement and release its invoices',
      params: idParamsSchema,
      response: noContentResponse,
    },
  },
  generate: {
    method: 'POST',
    url: '/reimbursements/:id/generate',
    schema: {
      summary: 'Generate the PDF with the form and the detail sheet',
      params: idParamsSchema,
      response: { 200: reimbursementSchema },
    },
  },
  exportSpreadsheet: {
    method: 'POST',
    url: '/reimbursements/:id/spreadsheet',
    schema: {
      summary: 'Export a reimbursement as a spreadsheet for an external system',
      params: idParamsSchema,
      response: { 200: generatedFileSchema },
    },
  },
} as const satisfies Record<string, Endpoint>;
