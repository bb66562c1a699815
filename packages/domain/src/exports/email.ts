import { z } from 'zod';

import { normalizeText } from '../values/text';

// RFC 5321, section 4.5.3.1.3.
const MAX_ADDRESS_LENGTH = 254;

export const MAX_DAILY_EMAIL_COUNT = 20;
/** Base64 adds a third, and many mail servers reject messages above 25 MB. */
export const MAX_ATTACHMENT_MEGABYTES = 15;

export const emailAddressSchema = z
  .string()
  // Chinese input methods emit a full-width "＠", and "。" for the period key.
  .overwrite((address) => normalizeText(address.normalize('NFKC')).replaceAll('。', '.'))
  .min(1, { error: 'required', abort: true })
  .max(MAX_ADDRESS_LENGTH, { error: 'too_long', abort: true })
  .check(z.email('invalid_email'));
