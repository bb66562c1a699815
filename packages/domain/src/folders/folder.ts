import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { MAX_FOLDER_NAME_LENGTH } from '../limits';
import { normalizeText } from '../values/text';

// One grapheme can hold any number of combining marks, so the raw length needs its own bound.
const MAX_FOLDER_NAME_CODE_UNITS = 400;

export const folderSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  name: z.string(),
  isPinned: z.boolean(),
  createdAt: z.iso.datetime(),
});

export type Folder = z.infer<typeof folderSchema>;

/** Counts graphemes, so an emoji or a rare hanzi is one character. Hermes lacks Intl.Segmenter. */
export function getFolderNameLength(name: string): number {
  return countGraphemes(normalizeText(name));
}

/** Names with equal keys conflict: uniqueness ignores case and character width. */
export function getFolderNameKey(name: string): string {
  return normalizeText(name.normalize('NFKC')).toLowerCase();
}

export const folderNameSchema = z
  .string()
  .overwrite(normalizeText)
  .min(1, 'required')
  .max(MAX_FOLDER_NAME_CODE_UNITS, { error: 'too_long', abort: true })
  .refine((name) => getFolderNameLength(name) <= MAX_FOLDER_NAME_LENGTH, 'too_long');
