import { z } from 'zod';

export const userSchema = z.object({
  id: z.uuid(),
  appleSub: z.string(),
  createdAt: z.iso.datetime(),
  inboxAddress: z.string(),
  inboxEnabled: z.boolean(),
});

export type User = z.infer<typeof userSchema>;
