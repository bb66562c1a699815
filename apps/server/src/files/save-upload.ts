import { detectFormat } from '@shipiao/documents';
import { normalizeText } from '@shipiao/domain';
import { fileTypeFromBuffer } from 'file-type';

import { saveFile, UPLOAD_RETENTION_MS } from './stored-files';

import type { ServerContext } from '../context';

const MAX_FILE_NAME_LENGTH = 120;
const UNKNOWN_MEDIA_TYPE = 'application/octet-stream';

export interface Upload {
  fileName: string;
  content: Uint8Array;
}

/** Keeps the end of a long name, where the extension is. */
export function normalizeFileName(fileName: string): string {
  return normalizeText(fileName.slice(-MAX_FILE_NAME_LENGTH)) || 'file';
}

async function detectMediaType(content: Uint8Array): Promise<string> {
  const format = await detectFormat(content).catch(() => null);
  if (format === 'image') return (await fileTypeFromBuffer(content))?.mime ?? UNKNOWN_MEDIA_TYPE;
  return format === null ? UNKNOWN_MEDIA_TYPE : `application/${format}`;
}

/** Stores an external file (an upload, an attachment or a ZIP entry) and returns its key. */
export async function saveUpload(
  context: Pick<ServerContext, 'db' | 'fileStore'>,
  userId: string,
  { fileName, content }: Upload,
): Promise<string> {
  return saveFile(context, {
    userId,
    content,
    fileName: normalizeFileName(fileName),
    mediaType: await detectMediaType(content),
    retentionMs: UPLOAD_RETENTION_MS,
  });
}
