import { z } from 'zod';

import { RISK_FLAGS, VERIFY_STATUSES } from './status';
import { verificationSummarySchema } from './summary';
import { idParamsSchema, type Endpoint } from '../api/endpoint';

const verificationResultSchema = z.object({
  verifyStatus: z.enum(VERIFY_STATUSES),
  riskFlags: z.array(z.enum(RISK_FLAGS)),
  rawSummary: verificationSummarySchema.nullable(),
  certificateFileKey: z.string().nullable(),
  remainingCheckCount: z.int(),
  /** False if the server has no verification gateway; every check then ends `failed`. */
  isSourceConfigured: z.boolean(),
  /** False if the operator has imported no dishonest seller list. */
  isSellerChecked: z.boolean(),
  /** False if the user has no buyer profile. */
  isBuyerChecked: z.boolean(),
});

export type VerificationResult = z.infer<typeof verificationResultSchema>;

export const verificationEndpoints = {
  verify: {
    method: 'POST',
    url: '/invoices/:id/verify',
    schema: {
      summary: 'Check an invoice with the verification source',
      params: idParamsSchema,
      response: { 200: verificationResultSchema },
    },
  },
  getResult: {
    method: 'GET',
    url: '/invoices/:id/verification',
    schema: {
      summary: 'Get the current verification result without spending a check',
      params: idParamsSchema,
      response: { 200: verificationResultSchema },
    },
  },
} as const satisfies Record<string, Endpoint>;
