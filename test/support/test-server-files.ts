import { readdir } from 'node:fs/promises';

import type { TestServer } from './test-server';

/** Lists everything below the user's directory in the file store. */
export async function listStoredPaths({ context }: TestServer, userId: string): Promise<string[]> {
  const paths = await readdir(context.settings.filesDir, { recursive: true });
  const prefix = `${userId}/`;
  return paths.filter((path) => path.startsWith(prefix)).map((path) => path.slice(prefix.length));
}
