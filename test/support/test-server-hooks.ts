import { afterAll, beforeAll } from 'vitest';

import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

/** Runs one test server for the enclosing file or suite, and returns a getter for it. */
export function setUpTestServer(options?: TestServerOptions): () => TestServer {
  let server: TestServer | undefined;
  beforeAll(async () => {
    server = await startTestServer(options);
  });
  afterAll(() => server?.stop());

  return () => {
    if (!server) throw new Error('The test server is only available inside tests and hooks');
    return server;
  };
}
