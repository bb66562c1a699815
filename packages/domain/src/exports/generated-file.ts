import { z } from 'zod';

import { fileKeyResponseSchema } from '../files/file-key';

/** A file that the server generated on request. `GET /files/:key` returns its bytes. */
export const generatedFileSchema = fileKeyResponseSchema.extend({ fileName: z.string() });

export type GeneratedFile = z.infer<typeof generatedFileSchema>;
