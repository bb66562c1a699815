import { z } from 'zod';

export const fileKeySchema = z.string().regex(/^[\w.-]{1,128}$/);

export const fileKeyResponseSchema = z.object({ key: fileKeySchema });
