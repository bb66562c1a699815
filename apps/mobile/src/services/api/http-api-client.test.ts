import { once } from 'node:events';
import { createServer } from 'node:http';

import { folderEndpoints } from '@shipiao/domain';
import { expect, it, onTestFinished, vi } from 'vitest';

import { createHttpApiClientFactory } from './http-api-client';

async function createClient(handleRequest, onUnauthorized = () => {}) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  return createHttpApiClientFactory(serverUrl)({ token: 'token-1', onUnauthorized });
}

function respondWith(status, body, headers = {}) {
  return (_request, response) =>
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
}

it('sends the bearer token and encoded path parameters', async () => {
  const handleRequest = vi.fn(respondWith(204, ''));
  const api = await createClient(handleRequest);

  await api.request(folderEndpoints.delete, { params: { id: 'a/b' } });

  const [{ method, url, headers }] = handleRequest.mock.calls[0];
  expect([method, url, headers.authorization]).toEqual([
    'DELETE',
    '/folders/a%2Fb',
    'Bearer token-1',
  ]);
});

it("rejects with the server's error code and Retry-After", async () => {
  const body = { code: 'server_busy', message: 'Queue is full' };
  const api = await createClient(respondWith(503, body, { 'retry-after': '7' }));

  await expect(api.request(folderEndpoints.list)).rejects.toMatchObject({
    code: 'server_busy',
    retryAfterMs: 7_000,
  });
});

it('reports a rejected token', async () => {
  const onUnauthorized = vi.fn();
  const api = await createClient(
    respondWith(401, { code: 'unauthorized', message: '' }),
    onUnauthorized,
  );

  await expect(api.request(folderEndpoints.list)).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledOnce();
});

it.each([
  ['a dropped connection', (request) => request.socket.destroy(), 'network_error'],
  ["a proxy's error page", respondWith(502, '<h1>Bad Gateway</h1>'), 'service_unavailable'],
  ["a proxy's size limit", respondWith(413, '<h1>Too Large</h1>'), 'file_too_large'],
  ["a captive portal's page", respondWith(200, '<h1>Hotel Wi-Fi</h1>'), 'service_unavailable'],
])('maps %s to an error code', async (_description, handleRequest, code) => {
  const api = await createClient(handleRequest);

  await expect(api.request(folderEndpoints.list)).rejects.toMatchObject({ code });
});
