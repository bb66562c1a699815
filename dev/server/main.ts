import { parseArgs } from 'node:util';

import { exitOnStartupError, loadEnvironment, loadSettings, runServer } from '@shipiao/server';
import { verifyFakeAppleToken } from '@shipiao/test/fakes/apple-token-verifier';
import { createFakeVerificationSource } from '@shipiao/test/fakes/verification-source';
import { createDatabaseIfMissing, getDevDatabaseUrl } from '@shipiao/test/support/database';
import { LOOPBACK_ORIGIN_PATTERN } from '@shipiao/test/support/test-server';

import { seedDemoAccount } from './demo-account';

// Long enough to see the "Checking" state in the app.
const VERIFICATION_LATENCY_MS = 600;

async function runDevServer(): Promise<void> {
  const { values: flags } = parseArgs({ options: { demo: { type: 'boolean' } } });
  const environment = loadEnvironment();
  const settings = loadSettings({
    ...environment,
    DATABASE_URL: getDevDatabaseUrl(),
    LOG_LEVEL: environment.LOG_LEVEL || 'warn',
  });
  await createDatabaseIfMissing(settings.databaseUrl);

  const { url, inboxPort } = await runServer({
    settings,
    verifyAppleToken: verifyFakeAppleToken,
    verificationSource: createFakeVerificationSource({ latencyMs: VERIFICATION_LATENCY_MS }),
    corsOrigin: LOOPBACK_ORIGIN_PATTERN,
  });
  console.log(`API: ${url}\nMailbox: smtp://${settings.inboxHost}:${inboxPort}`);

  if (flags.demo) {
    await seedDemoAccount(url).catch((error) => console.error('Demo data failed to load:', error));
  }
}

runDevServer().catch(exitOnStartupError);
