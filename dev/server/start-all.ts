import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

import { writeSampleFiles } from './sample-files';

const SAMPLE_DIRECTORY = '.data/samples';

if (existsSync('.env')) process.loadEnvFile();

const serverPort = process.env.PORT || '3000';
const appPort = process.env.APP_PORT || '8081';

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server -- --demo' },
    {
      name: 'app',
      // Without --localhost, Metro listens on every network interface.
      command: `expo start --web --localhost --port ${appPort}`,
      cwd: 'dev',
      env: {
        EXPO_PUBLIC_SERVER_URL: `http://127.0.0.1:${serverPort}`,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Disables the DevTools download and LAN discovery.
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
    },
  ],
  { killOthersOn: ['success', 'failure'] },
);

// The command that failed has already printed its error.
result.catch(() => {
  process.exitCode = 1;
});

await writeSampleFiles(SAMPLE_DIRECTORY);
console.log(`App: http://localhost:${appPort}\nSample invoices: ${SAMPLE_DIRECTORY}`);
