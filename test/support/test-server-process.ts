import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { signIn, type ApiClient } from './api-client';

import type { TestStorage } from './test-server-storage';
import type { FakeAppleServer } from '../fakes/apple-server';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../../apps/server');

export const BUILD_DIRECTORY = path.join(SERVER_DIRECTORY, 'dist');

interface ReadyLogEntry {
  url: string;
  inboxPort: number;
  workerPids: number[];
}

export interface ServerProcess extends ReadyLogEntry {
  logLines: string[];
  signIn(appleSub?: string): Promise<ApiClient>;
  /** Sends `signal` and resolves with the exit code. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

export async function buildServer(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY });
}

/** Runs the production build in its own process, and resolves when it is ready. */
export async function spawnServer(
  storage: TestStorage,
  apple: FakeAppleServer,
  env: Record<string, string> = {},
): Promise<ServerProcess> {
  const postgresEnv = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  const child = spawn(process.execPath, [path.join(BUILD_DIRECTORY, 'main.js')], {
    // Outside the repository, so that the developer's .env is not read.
    cwd: storage.env.FILES_DIR,
    env: { ...Object.fromEntries(postgresEnv), ...storage.env, ...apple.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]): number | null => code);

  const logLines: string[] = [];
  const readyEntry = await new Promise<ReadyLogEntry>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('"msg":"Ready"')) resolve(JSON.parse(line));
    });
    exitCode.then((code) => reject(new Error(`The server exited with code ${code}`)), reject);
  });

  return {
    ...readyEntry,
    logLines,
    async signIn(sub = randomUUID()) {
      const nonce = randomUUID();
      return signIn(readyEntry.url, await apple.createIdentityToken(nonce, { sub }), { nonce });
    },
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}
