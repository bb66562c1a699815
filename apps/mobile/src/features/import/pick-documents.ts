import { getDocumentAsync } from 'expo-document-picker';

import type { IncomingFile } from '@/features/uploads/upload-item';

/** Resolves with an empty list if the user cancels. */
export async function pickDocuments(): Promise<IncomingFile[]> {
  // A type filter would hide OFD files, which have no agreed MIME type.
  const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType = null }) => ({
    uri,
    name,
    mimeType,
    source: 'file',
  }));
}
