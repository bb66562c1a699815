import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import { exportEndpoints, MAX_ATTACHMENT_MEGABYTES, MAX_DAILY_EMAIL_COUNT } from '@shipiao/domain';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { beforeAll, expect, test } from 'vitest';

import { seedInvoices } from '../support/database-seed';
import { startTestServer, type TestServer } from '../support/test-server';

const ADDRESS = 'accountant@example.com';
const UNKNOWN_ADDRESS = 'unknown@example.com';

const receivedMessages: Buffer[] = [];
let server: TestServer;

beforeAll(async () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(address === UNKNOWN_ADDRESS ? new Error('No such user') : null),
    async onData(stream, _session, callback) {
      receivedMessages.push(await buffer(stream));
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  server = await startTestServer({
    env: { SMTP_URL: `smtp://127.0.0.1:${listener.address().port}` },
  });
  return async () => {
    await server.stop();
    listener.close();
  };
});

async function createExport(originalByteCount = 100) {
  const client = await server.signIn();
  const fileKey = await client.uploadFile(Buffer.from(`<a>${' '.repeat(originalByteCount)}</a>`));
  await seedInvoices(server.context, client.user.id, [{ fileKey }]);
  const file = await client.request(exportEndpoints.create, { body: { content: 'originals' } });
  const sendEmail = (to = ADDRESS) =>
    client.request(exportEndpoints.sendEmail, { body: { key: file.key, to } });
  return { client, file, sendEmail };
}

test('the server reports that it can send e-mail', async () => {
  const client = await server.signIn();
  expect(await client.request(exportEndpoints.getCapabilities)).toEqual({ canSendEmail: true });
});

test('an export arrives as an unchanged attachment with its file name', async () => {
  const { client, file, sendEmail } = await createExport();
  await sendEmail();
  const message = await PostalMime.parse(receivedMessages.at(-1));
  expect(message).toMatchObject({
    to: [{ address: ADDRESS }],
    attachments: [{ filename: file.fileName }],
  });
  expect(Buffer.from(message.attachments[0].content)).toEqual(await client.downloadFile(file.key));
});

test('the daily limit is exact under concurrent requests and ignores rejected addresses', async () => {
  const { sendEmail } = await createExport();
  await expect(sendEmail(UNKNOWN_ADDRESS)).rejects.toMatchObject({
    status: 422,
    code: 'email_rejected',
  });
  const results = await Promise.allSettled(
    Array.from({ length: MAX_DAILY_EMAIL_COUNT + 1 }, () => sendEmail()),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { status: 429, code: 'email_limit_reached' } },
  ]);
});

test('an export above the attachment limit is rejected', async () => {
  const { sendEmail } = await createExport(MAX_ATTACHMENT_MEGABYTES * 2 ** 20);
  await expect(sendEmail()).rejects.toMatchObject({ status: 413, code: 'attachment_too_large' });
});

test('another user’s export is not found', async () => {
  const { file } = await createExport();
  const otherClient = await server.signIn();
  await expect(
    otherClient.request(exportEndpoints.sendEmail, { body: { key: file.key, to: ADDRESS } }),
  ).rejects.toMatchObject({ status: 404 });
});
