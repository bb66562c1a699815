import { randomBytes } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MAX_UPLOAD_BYTES } from '@shipiao/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { listStoredPaths } from '../support/test-server-files';
import { setUpTestServer } from '../support/test-server-hooks';

const getServer = setUpTestServer({ env: { LOG_LEVEL: 'silent' } });

let client;
beforeEach(async () => {
  client = await getServer().signIn();
});

describe('files', () => {
  it('returns a file of the maximum size unchanged', async () => {
    const content = randomBytes(MAX_UPLOAD_BYTES);
    const downloaded = await client.downloadFile(await client.uploadFile(content));
    expect(downloaded.equals(content)).toBe(true);
  });

  it('returns a Chinese file name in Content-Disposition', async () => {
    const key = await client.uploadFile(Buffer.from('%PDF-1.7'), '发票.pdf');
    const { headers } = await client.fetch(`/files/${key}`);
    expect(headers.get('content-disposition')).toContain(encodeURIComponent('发票.pdf'));
  });

  it('never serves an upload as a web page', async () => {
    const key = await client.uploadFile(Buffer.from('<html></html>'), 'page.html');
    const { headers } = await client.fetch(`/files/${key}`);
    expect(headers.get('content-type')).toBe('application/octet-stream');
  });

  it.each([
    [0, { status: 422, code: 'empty_file' }],
    [MAX_UPLOAD_BYTES + 1, { status: 413, code: 'file_too_large' }],
  ])('rejects a file of %i bytes and stores nothing', async (byteCount, expectedError) => {
    await expect(client.uploadFile(Buffer.alloc(byteCount))).rejects.toMatchObject(expectedError);
    expect(await listStoredPaths(getServer(), client.user.id)).toEqual([]);
  });

  it.each([
    ['is not multipart', 'application/json', '{}'],
    ['has no boundary', 'multipart/form-data', 'content'],
    [
      'ends inside the file',
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncontent',
    ],
  ])('rejects a body that %s', async (_description, contentType, body) => {
    const headers = { 'content-type': contentType };
    const response = await client.fetch('/files', { method: 'POST', headers, body });
    expect(await response.json()).toMatchObject({ fields: { file: 'required' } });
  });

  it('answers 503 while the file store is unwritable, and then recovers', async () => {
    const content = Buffer.from('content');
    const userDirectory = path.join(getServer().context.settings.filesDir, client.user.id);
    await writeFile(userDirectory, 'a file where the directory belongs');
    await expect(client.uploadFile(content)).rejects.toMatchObject({ status: 503 });

    await rm(userDirectory);

    expect(await client.downloadFile(await client.uploadFile(content))).toEqual(content);
  });

  it.each(['/files/..%2F..%2Fkey', '/files/%E0%A4%A', `/files/${'a'.repeat(500)}`, '/invoices/7'])(
    'answers 404 for malformed path %#',
    async (requestPath) => {
      const response = await client.fetch(requestPath);
      expect([response.status, (await response.json()).code]).toEqual([404, 'not_found']);
    },
  );
});
