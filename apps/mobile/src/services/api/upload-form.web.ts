import type { LocalFile } from './api-client';

export async function createUploadForm({ uri, name }: LocalFile): Promise<FormData> {
  const response = await fetch(uri);
  const form = new FormData();
  form.append('file', await response.blob(), name);
  return form;
}
