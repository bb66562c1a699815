import { createServer, type Server } from './create-server';
import { SECOND_MS } from './durations';
import { rethrowAsStartupError } from './startup-error';

import type { ServerOptions } from './context';

// Shorter than the 30 s after which Kubernetes sends SIGKILL.
const DRAIN_TIMEOUT_MS = 25 * SECOND_MS;

async function drainAndExit(server: Server): Promise<never> {
  const { log } = server.context;
  log.info('Draining');
  setTimeout(() => {
    log.error(`Draining exceeded ${DRAIN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, DRAIN_TIMEOUT_MS);
  await server.stop();
  process.exit(0);
}

/** Runs a server until SIGTERM or SIGINT. Resolves with its addresses once the workers are loaded. */
export async function runServer(options: ServerOptions): ReturnType<Server['start']> {
  const server = await createServer(options);
  const addresses = await server.start();

  let draining: Promise<never> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      draining ??= drainAndExit(server);
    });
  }

  const { recognitionPool, documentPool } = server.context;
  await Promise.all([recognitionPool.start(), documentPool.start()]).catch(
    (error) => draining ?? rethrowAsStartupError('Cannot start the workers')(error),
  );
  const workerPids = [...recognitionPool.getProcessIds(), ...documentPool.getProcessIds()];
  server.context.log.info({ ...addresses, workerPids }, 'Ready');
  return addresses;
}
