import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  createServer,
  loadSettings,
  type Environment,
  type ServerContext,
  type ServerOptions,
} from '@shipiao/server';
import { sql } from 'drizzle-orm';

import { signIn, type ApiClient } from './api-client';
import { createTestStorage } from './test-server-storage';
import { verifyFakeAppleToken } from '../fakes/apple-token-verifier';
import { createFakeVerificationSource } from '../fakes/verification-source';

const JOB_POLL_INTERVAL_MS = 20;
const JOB_TIMEOUT_MS = 90_000;

export const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(?:localhost|127\.0\.0\.1|\[::1\])(?::\d+)?$/;

export interface TestServerOptions extends Partial<Omit<ServerOptions, 'settings'>> {
  env?: Environment;
}

export interface TestServer {
  url: string;
  inboxPort: number;
  context: ServerContext;
  /** Signs in with `identityToken`, or as a new user without it. */
  signIn(identityToken?: string): Promise<ApiClient>;
  /** Resolves when no job is due, running or waiting for a retry. */
  waitForJobs(): Promise<void>;
  stop(): Promise<void>;
}

async function waitForJobs({ db }: ServerContext): Promise<void> {
  const deadline = Date.now() + JOB_TIMEOUT_MS;
  for (;;) {
    const { rows } = await db.execute(
      sql`select task_identifier from graphile_worker.jobs where run_at <= now() or attempts > 0`,
    );
    if (rows.length === 0) return;
    if (Date.now() > deadline) throw new Error(`Unfinished jobs: ${JSON.stringify(rows)}`);
    await sleep(JOB_POLL_INTERVAL_MS);
  }
}

/** Starts the real server in this process, on storage of its own and with the two fakes. */
export async function startTestServer({
  env,
  ...options
}: TestServerOptions = {}): Promise<TestServer> {
  const storage = await createTestStorage();
  const server = await createServer({
    verifyAppleToken: verifyFakeAppleToken,
    verificationSource: createFakeVerificationSource(),
    corsOrigin: LOOPBACK_ORIGIN_PATTERN,
    ...options,
    settings: loadSettings({
      ...storage.env,
      LOG_LEVEL: 'error',
      RECOGNITION_WORKERS: '1',
      RECOGNITION_THREADS: '1',
      DOCUMENT_WORKERS: '1',
      ...env,
    }),
  });

  async function stop(): Promise<void> {
    await server.stop();
    await storage.remove();
  }

  const { url, inboxPort } = await server.start().catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  return {
    url,
    inboxPort,
    context: server.context,
    signIn: (identityToken = randomUUID()) => signIn(url, identityToken),
    waitForJobs: () => waitForJobs(server.context),
    stop,
  };
}
