import type { LocalFile } from './api-client';

export async function createUploadForm({ uri, name }: LocalFile): Promise<FormData> {
  const form = new FormData();
  // React Native streams a { uri } part from disk, which the DOM typings do not know. Android
  // requires `type`; the server detects the format from the bytes.
  form.append('file', { uri, name, type: 'application/octet-stream' } as unknown as Blob);
  return form;
}
