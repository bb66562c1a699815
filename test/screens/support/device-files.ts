import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

/** Writes a file to the in-memory file system and returns its URI. */
export function createDeviceFile(name: string, content: string | Uint8Array = name): string {
  const file = new File(Paths.cache, randomUUID(), name);
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}
