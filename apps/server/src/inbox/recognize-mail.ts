import { detectFormat, DocumentError } from '@shipiao/documents';

import { downloadLink, isFileLink, selectLinks } from './links';
import { normalizeFileName, saveUpload, type Upload } from '../files/save-upload';
import { deleteFiles } from '../files/stored-files';
import { ApiError } from '../http/api-error';
import { recognizeFile, type InvoiceCopy } from '../ingestion/recognize-file';
import { isOutage } from '../outage';

import type { ParsedMail } from './parse-mail';
import type { ServerContext } from '../context';
import type { ErrorCode, InboxMessage } from '@shipiao/domain';

// Bounds the size of a log entry.
const MAX_SKIPPED_PART_COUNT = 50;

/** After these errors the file is kept, so that the user can add it anyway. */
const OVERRIDABLE_ERROR_CODES: ErrorCode[] = ['no_invoice', 'processing_timeout', 'internal_error'];

interface PartResults {
  copies: InvoiceCopy[];
  skippedParts: InboxMessage['skippedParts'];
}

function createSkippedResult(
  fileName: string,
  errorCode: ErrorCode | 'link_unavailable',
  fileKey: string | null = null,
): PartResults {
  const skippedPart = { fileName: normalizeFileName(fileName), errorCode, fileKey };
  return { copies: [], skippedParts: [skippedPart] };
}

/** Returns the code to log for a part. Rethrows a temporary error, so that the job is retried. */
function getPartErrorCode({ log }: ServerContext, error: unknown): ErrorCode {
  if (isOutage(error)) throw error;
  if (error instanceof ApiError || error instanceof DocumentError) return error.code;
  log.error({ err: error }, 'Recognition of a mail part failed');
  return 'internal_error';
}

async function recognizePart(
  context: ServerContext,
  userId: string,
  part: Upload,
): Promise<PartResults> {
  const fileKey = await saveUpload(context, userId, part);
  try {
    // Images in mail are mostly advertisements, and each would become an empty draft.
    if ((await detectFormat(part.content)) === 'image') {
      return createSkippedResult(part.fileName, 'no_invoice', fileKey);
    }
    const { copies, skippedEntryCodes } = await recognizeFile(context, userId, { fileKey });
    const skippedParts = skippedEntryCodes.flatMap(
      (errorCode) => createSkippedResult(part.fileName, errorCode).skippedParts,
    );
    return { copies, skippedParts };
  } catch (error) {
    const errorCode = getPartErrorCode(context, error);
    if (OVERRIDABLE_ERROR_CODES.includes(errorCode)) {
      return createSkippedResult(part.fileName, errorCode, fileKey);
    }
    await deleteFiles({ db: context.db, userId }, [fileKey]);
    return createSkippedResult(part.fileName, errorCode);
  }
}

/** Returns null if the link is blocked or dead, or leads to a web page or an image. */
async function downloadDocument(context: ServerContext, url: string): Promise<Buffer | null> {
  try {
    const content = await downloadLink(url, context.linkAddressFilter);
    return (await detectFormat(content)) === 'image' ? null : content;
  } catch {
    return null;
  }
}

function hasInvoice(results: PartResults[]): boolean {
  return results.some(
    ({ copies, skippedParts }) =>
      copies.length > 0 || skippedParts.some((part) => part.errorCode === 'duplicate_file'),
  );
}

/** Recognizes each attachment and linked file. A part that fails does not affect the others. */
export async function recognizeMail(
  context: ServerContext,
  userId: string,
  { attachments, links }: ParsedMail,
): Promise<PartResults> {
  const results: PartResults[] = [];
  for (const part of attachments) results.push(await recognizePart(context, userId, part));

  const { selectedLinks, excessLinks } = selectLinks(links, hasInvoice(results));
  const downloads = await Promise.all(
    selectedLinks.map(async (url) => ({ url, content: await downloadDocument(context, url) })),
  );
  const failedLinks = [...excessLinks];
  for (const { url, content } of downloads) {
    const fileName = new URL(url).hostname;
    if (content === null) failedLinks.push(url);
    else results.push(await recognizePart(context, userId, { fileName, content }));
  }

  // Beside an invoice, a link to a web page is an advertisement and not worth reporting.
  const reportedLinks = hasInvoice(results) ? failedLinks.filter(isFileLink) : failedLinks;
  for (const hostname of new Set(reportedLinks.map((url) => new URL(url).hostname))) {
    results.push(createSkippedResult(hostname, 'link_unavailable'));
  }
  return {
    copies: results.flatMap((result) => result.copies),
    skippedParts: results.flatMap((result) => result.skippedParts).slice(0, MAX_SKIPPED_PART_COUNT),
  };
}
