import { expect, test } from 'vitest';

import { emailAddressSchema } from './email';

test('an address typed with a Chinese input method is normalized', () => {
  expect(emailAddressSchema.parse(' ｌｉｎ＠example。com ')).toBe('lin@example.com');
});

test.each(['lin', 'a@example.com, b@example.com', 'a@example.com\nb@example.com'])(
  '%j is not one e-mail address',
  (address) => {
    expect(emailAddressSchema.safeParse(address).error?.issues[0]?.message).toBe('invalid_email');
  },
);
