import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';

import type { ApiClient } from './api-client';

const BOUNDARY = 'shipiao-boundary';
const PART_HEADER = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n`;

/**
 * Sends an upload except for its closing boundary, and resolves once the server is reading it.
 * `finish` completes it, and resolves with the status, or with null if the connection was lost.
 */
export async function startPartialUpload(
  client: ApiClient,
  bytes: Uint8Array,
): Promise<{ finish(): Promise<number | null> }> {
  const upload = request(`${client.baseUrl}/files`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${client.token}`,
      'content-type': `multipart/form-data; boundary=${BOUNDARY}`,
      expect: '100-continue',
    },
  });
  const status = once(upload, 'response').then(
    ([response]: IncomingMessage[]) => response?.resume().statusCode ?? null,
    () => null,
  );
  await once(upload, 'continue');
  upload.write(PART_HEADER);
  upload.write(bytes);

  return {
    finish() {
      upload.end(`\r\n--${BOUNDARY}--\r\n`);
      return status;
    },
  };
}
