import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

interface ExportOptions {
  workspace: 'dev' | 'apps/mobile';
  outputDirectory: string;
  cliArguments: string[];
  environment: Record<string, string>;
}

/** Runs `expo export` in `workspace` without network access. */
export async function runExpoExport({
  workspace,
  outputDirectory,
  cliArguments,
  environment,
}: ExportOptions): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--output-dir', outputDirectory, ...cliArguments],
    {
      cwd: path.join(REPOSITORY_ROOT, workspace),
      env: {
        ...process.env,
        ...environment,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
}
