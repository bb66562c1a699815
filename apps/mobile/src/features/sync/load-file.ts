import type { ApiClient, DownloadTarget } from '@/services/api/api-client';

/** The bytes behind an API path never change, so a cached file needs no revalidation. */
export async function loadFile(
  api: ApiClient,
  apiPath: string,
  target: DownloadTarget,
): Promise<string> {
  return (await target.storage.getUri(target.path)) ?? api.downloadFile(apiPath, target);
}
