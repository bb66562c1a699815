import { z } from 'zod';

import { MAX_TEXT_FIELD_LENGTH } from '../limits';
import { isTaxIdFormatValid } from '../values/tax-id';
import { normalizeIdentifier, normalizeText } from '../values/text';

export const buyerProfileSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  title: z.string(),
  taxId: z.string(),
  isDefault: z.boolean(),
});

export type BuyerProfile = z.infer<typeof buyerProfileSchema>;

export const buyerProfileInputSchema = z.object({
  title: z
    .string()
    .overwrite(normalizeText)
    .min(1, 'required')
    .max(MAX_TEXT_FIELD_LENGTH, 'too_long'),
  taxId: z
    .string()
    .overwrite(normalizeIdentifier)
    .min(1, { error: 'required', abort: true })
    .refine(isTaxIdFormatValid, 'invalid_tax_id'),
  isDefault: z.boolean().optional(),
});

export type BuyerProfileInput = z.infer<typeof buyerProfileInputSchema>;
