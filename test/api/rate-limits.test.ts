import { describe, expect, it } from 'vitest';

import { createJsonRequest } from '../support/api-client';
import { sendMail } from '../support/mail-client';
import { setUpTestServer } from '../support/test-server-hooks';

const getServer = setUpTestServer({
  env: { SIGN_INS_PER_MINUTE: '5', UPLOADS_PER_HOUR: '1', INBOX_MESSAGES_PER_HOUR: '1' },
});

function signInThroughProxy() {
  const init = createJsonRequest('POST', { identityToken: 'token', nonce: 'nonce' });
  const headers = { ...init.headers, 'x-forwarded-for': '192.0.2.1' };
  return fetch(`${getServer().url}/auth/apple`, { ...init, headers });
}

describe('rate limits', () => {
  it('limits sign-ins per client address and says when to retry', async () => {
    for (let count = 0; count < 5; count += 1) await signInThroughProxy();

    const response = await signInThroughProxy();

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it('limits uploads per user, not per address', async () => {
    const [client, otherClient] = [await getServer().signIn(), await getServer().signIn()];
    const content = Buffer.from('content');
    await client.uploadFile(content);

    await expect(client.uploadFile(content)).rejects.toMatchObject({ code: 'rate_limited' });
    await expect(otherClient.uploadFile(content)).resolves.toEqual(expect.any(String));
  });

  it('defers mail beyond the hourly limit of a mailbox', async () => {
    const { inboxPort, signIn } = getServer();
    const message = { to: (await signIn()).user.inboxAddress };
    await sendMail(inboxPort, message);

    await expect(sendMail(inboxPort, message)).rejects.toMatchObject({ responseCode: 450 });
  });
});
