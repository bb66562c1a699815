import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import mime from 'mime';
import { Platform } from 'react-native';

import type { LocalFile } from './api/api-client';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function getMimeType(fileName: string): string | undefined {
  return fileName.endsWith('.ofd') ? 'application/ofd' : (mime.getType(fileName) ?? undefined);
}

export async function shareLocalFile({ uri, name }: LocalFile): Promise<void> {
  await shareAsync(uri, { mimeType: getMimeType(name), dialogTitle: name });
}

export async function printLocalFile({ uri }: LocalFile): Promise<void> {
  try {
    await printAsync({ uri });
  } catch (error) {
    // iOS rejects with this code when the user closes the print dialog.
    const isCanceled =
      error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
    if (!isCanceled) throw error;
  }
}

/** Opens `file` in another app. Falls back to the share sheet if no viewer is installed. */
export async function openLocalFile(file: LocalFile): Promise<void> {
  if (Platform.OS !== 'android') return shareLocalFile(file);
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(file.uri).contentUri,
    type: getMimeType(file.name),
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch(() => shareLocalFile(file));
}
