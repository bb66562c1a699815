import { createAppleTokenVerifier } from './accounts/apple-token';
import { runServer } from './run-server';
import { loadSettings, type Settings } from './settings';
import { exitOnStartupError } from './startup-error';
import { createGatewaySource } from './verification/gateway-source';

import type { VerificationSource } from './verification/verification-source';

function createVerificationSource(settings: Settings): VerificationSource | null {
  const { verificationUrl: url, verificationToken: token, verificationSourceName: name } = settings;
  return url === undefined ? null : createGatewaySource({ url, token, name });
}

async function runProductionServer(): Promise<void> {
  const settings = loadSettings();
  await runServer({
    settings,
    verifyAppleToken: createAppleTokenVerifier(settings),
    verificationSource: createVerificationSource(settings),
  });
}

await runProductionServer().catch(exitOnStartupError);
