import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { runExpoExport } from '../support/expo-export';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../apps/mobile/dist');

async function listBundledSources(platform) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
  return JSON.parse(await readFile(path.join(bundleDirectory, sourceMapName), 'utf8')).sources;
}

beforeAll(
  () =>
    runExpoExport({
      workspace: 'apps/mobile',
      outputDirectory: OUTPUT_DIRECTORY,
      // The Hermes compiler has no Linux build for Arm.
      cliArguments: [
        '--platform',
        'ios',
        '--platform',
        'android',
        '--source-maps',
        '--no-bytecode',
        '--no-minify',
      ],
      environment: {},
    }),
  10 * 60_000,
);

describe.each(['ios', 'android'])('the production %s bundle', (platform) => {
  it('contains the production entry point and the routes', async () => {
    expect(await listBundledSources(platform)).toEqual(
      expect.arrayContaining(['/apps/mobile/index.tsx', '/apps/mobile/src/app/sign-in.tsx']),
    );
  });

  it('contains no workspace source other than the app and domain', async () => {
    const sources = await listBundledSources(platform);
    const excludedWorkspace =
      /^\/(dev|test|bench|apps\/server|packages\/(documents|recognition))\//;
    expect(sources.filter((source) => excludedWorkspace.test(source))).toEqual([]);
  });

  it('contains no web implementation of an app module', async () => {
    const sources = await listBundledSources(platform);
    expect(sources.filter((source) => /^\/apps\/mobile\/.*\.web\.tsx?$/.test(source))).toEqual([]);
  });
});
