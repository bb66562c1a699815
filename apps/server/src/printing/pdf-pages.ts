import { GENERATED_MEDIA_TYPES } from '../exports/save-generated-file';
import { getFileRow } from '../files/stored-files';
import { ApiError, createNotFoundError } from '../http/api-error';

import type { ServerContext } from '../context';
import type { GeneratedFile } from '@shipiao/domain';

export async function describePdf(
  { db, documentPool, fileStore }: ServerContext,
  userId: string,
  key: string,
): Promise<GeneratedFile & { pageCount: number }> {
  const { fileName, mediaType } = await getFileRow({ db, userId }, key);
  if (mediaType !== GENERATED_MEDIA_TYPES.pdf) {
    throw new ApiError('unsupported_format', `The file has media type ${mediaType}, not PDF.`);
  }
  const pageCountText = await fileStore.readOrCreateDerived(userId, key, 'page-count', async () => {
    const pageCount = await documentPool.run('countPdfFilePages', fileStore.getPath(userId, key));
    return Buffer.from(String(pageCount));
  });
  return { key, fileName, pageCount: Number(pageCountText.toString()) };
}

export async function getPdfPageImage(
  context: ServerContext,
  userId: string,
  { key, pageIndex }: { key: string; pageIndex: number },
): Promise<Buffer> {
  const { documentPool, fileStore } = context;
  const { pageCount } = await describePdf(context, userId, key);
  if (pageIndex >= pageCount) throw createNotFoundError('Page', String(pageIndex));
  return fileStore.readOrCreateDerived(userId, key, `pdf-page-${pageIndex}`, () =>
    documentPool.run('renderPdfFilePage', fileStore.getPath(userId, key), pageIndex),
  );
}
