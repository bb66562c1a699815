import { MAX_ATTACHMENT_MEGABYTES } from '@shipiao/domain';
import { createTransport } from 'nodemailer';
import { z } from 'zod';

import { runWithEmailQuota } from './email-quota';
import { GENERATED_MEDIA_TYPES } from './save-generated-file';
import { getFileRow } from '../files/stored-files';
import { ApiError } from '../http/api-error';

import type { ServerContext } from '../context';

const MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MEGABYTES * 1024 * 1024;
const SMTP_TIMEOUT_MS = 20_000;
const SMTP_PERMANENT_FAILURE = 500;
const SMTP_SIZE_EXCEEDED = 552;

const MESSAGE_TEXT = '附件由一位拾票用户导出并发送给您。此邮件由系统发出，请勿回复。';

// The error's message is left out, because it repeats the recipient's address.
const smtpErrorSchema = z
  .object({ code: z.string(), command: z.string(), responseCode: z.number() })
  .partial()
  .catch({});

function convertToApiError({
  command,
  responseCode = 0,
}: z.infer<typeof smtpErrorSchema>): ApiError {
  if (responseCode === SMTP_SIZE_EXCEEDED) {
    return new ApiError('attachment_too_large', 'The mail server rejected the message size.');
  }
  if (command === 'RCPT TO' && responseCode >= SMTP_PERMANENT_FAILURE) {
    return new ApiError('email_rejected', `The mail server rejected "to" with ${responseCode}.`);
  }
  return new ApiError('email_unavailable', 'The mail server did not accept the message.');
}

export async function sendExportEmail(
  { db, fileStore, log, settings }: ServerContext,
  userId: string,
  { key, to }: { key: string; to: string },
): Promise<void> {
  const { fileName, mediaType } = await getFileRow({ db, userId }, key);
  if (!settings.smtpUrl) throw new ApiError('email_not_configured', 'SMTP_URL is not set.');
  if (!Object.values(GENERATED_MEDIA_TYPES).includes(mediaType)) {
    throw new ApiError('unsupported_format', `A file of media type ${mediaType} is not an export.`);
  }
  const byteCount = await fileStore.getSize(userId, key);
  if (byteCount > MAX_ATTACHMENT_BYTES) {
    throw new ApiError(
      'attachment_too_large',
      `The file has ${byteCount} bytes; the limit for e-mail is ${MAX_ATTACHMENT_MEGABYTES} MB.`,
    );
  }

  const transport = createTransport({
    url: settings.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await runWithEmailQuota({ db, userId }, async () => {
    try {
      await transport.sendMail({
        from: settings.mailFrom,
        to,
        subject: `拾票：${fileName}`,
        text: MESSAGE_TEXT,
        attachments: [
          { filename: fileName, contentType: mediaType, path: fileStore.getPath(userId, key) },
        ],
      });
    } catch (error) {
      const smtpError = smtpErrorSchema.parse(error);
      log.warn({ smtpError }, 'Sending an export by e-mail failed');
      throw convertToApiError(smtpError);
    }
  });
}
