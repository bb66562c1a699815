import path from 'node:path';

import proxyPlugin from '@fastify/http-proxy';
import staticPlugin from '@fastify/static';
import fastify, { type FastifyInstance } from 'fastify';

import { runExpoExport } from './expo-export';

// A relative server URL lets one build serve any number of test servers.
const API_PREFIX = '/api';

/** Set WEB_BUILD_DIR to reuse an existing export while iterating on a browser test. */
const WEB_BUILD_DIRECTORY =
  process.env.WEB_BUILD_DIR ?? path.resolve(import.meta.dirname, '../../dev/dist');

/** Exports the development entry point of the app for the web. */
export async function buildWebApp(): Promise<void> {
  if (process.env.WEB_BUILD_DIR) return;
  await runExpoExport({
    workspace: 'dev',
    outputDirectory: WEB_BUILD_DIRECTORY,
    cliArguments: ['--platform', 'web'],
    environment: { EXPO_PUBLIC_SERVER_URL: API_PREFIX },
  });
}

/** Serves the web build on a free loopback port and proxies its API calls to `serverUrl`. */
export async function serveWebApp(serverUrl: string): Promise<FastifyInstance> {
  const host = fastify({ forceCloseConnections: true });
  await host.register(proxyPlugin, { upstream: serverUrl, prefix: API_PREFIX });
  await host.register(staticPlugin, { root: path.resolve(WEB_BUILD_DIRECTORY) });
  host.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  await host.listen({ host: '127.0.0.1', port: 0 });
  return host;
}
