import { DrizzleQueryError } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { serializeError } from './log-serializers';

describe('serializeError', () => {
  it('omits query parameters and the values that PostgreSQL quotes', () => {
    const cause = new Error('invalid input syntax for type date: "示例商贸"');
    const error = new DrizzleQueryError('insert into invoices', ['示例商贸'], cause);

    const logText = JSON.stringify(serializeError(error));

    expect(logText).toContain('invalid input syntax for type date');
    expect(logText).not.toContain('示例商贸');
  });

  it("omits the request options that an HTTP client's error carries", () => {
    const error = Object.assign(new Error('Timeout'), { options: { token: 'secret' } });
    expect(JSON.stringify(serializeError(error))).not.toContain('secret');
  });
});
