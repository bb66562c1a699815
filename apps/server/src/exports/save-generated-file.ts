import { saveFile } from '../files/stored-files';

import type { ServerContext } from '../context';
import type { GeneratedFile } from '@shipiao/domain';

export const GENERATED_MEDIA_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};

interface GeneratedContent {
  baseName: string;
  extension: keyof typeof GENERATED_MEDIA_TYPES;
  content: Uint8Array | AsyncIterable<Uint8Array>;
}

/** Stores a file for download. It expires unless the caller retains it. */
export async function saveGeneratedFile(
  context: ServerContext,
  userId: string,
  { baseName, extension, content }: GeneratedContent,
): Promise<GeneratedFile> {
  const fileName = `${baseName}.${extension}`;
  const mediaType = GENERATED_MEDIA_TYPES[extension];
  return { key: await saveFile(context, { userId, fileName, mediaType, content }), fileName };
}
