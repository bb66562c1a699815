import { createReadStream } from 'node:fs';
import { unescape } from 'node:querystring';

import { fileKeyResponseSchema, fileKeySchema } from '@shipiao/domain';
import contentDisposition from 'content-disposition';
import { z } from 'zod';

import { saveUpload, type Upload } from './save-upload';
import { getFileRow } from './stored-files';
import { HOUR_MS } from '../durations';
import { ApiError } from '../http/api-error';

import type { ServerContext } from '../context';
import type { App } from '../http/app';
import type { FastifyRequest } from 'fastify';

async function readUpload(request: FastifyRequest): Promise<Upload> {
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') {
      // React Native percent-encodes the name.
      return { fileName: unescape(part.filename ?? ''), content: await part.toBuffer() };
    }
  } catch (error) {
    // Any other error means a malformed or truncated body, which is reported below.
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw error;
  }
  throw new ApiError('validation_failed', 'Expected a complete multipart part named "file"', {
    fields: { file: 'required' },
  });
}

export function registerFileRoutes(app: App, context: ServerContext): void {
  const { db, fileStore, settings } = context;

  app.route({
    method: 'POST',
    url: '/files',
    config: {
      rateLimit: {
        max: settings.uploadsPerHour,
        timeWindow: HOUR_MS,
        keyGenerator: (request) => request.user.id,
      },
    },
    schema: {
      summary: 'Upload a file as the multipart part "file"',
      response: { 200: fileKeyResponseSchema },
    },
    handler: async (request) => {
      const upload = await readUpload(request);
      if (upload.content.length === 0) throw new ApiError('empty_file', 'The file is empty');
      return { key: await saveUpload(context, request.user.id, upload) };
    },
  });

  app.route({
    method: 'GET',
    url: '/files/:key',
    compress: false,
    schema: { summary: 'Download a file unchanged', params: z.object({ key: fileKeySchema }) },
    handler: async (request, reply) => {
      const userId = request.user.id;
      const { key, fileName, mediaType } = await getFileRow({ db, userId }, request.params.key);
      const byteCount = await fileStore.getSize(userId, key);
      return reply
        .type(mediaType)
        .header('content-length', byteCount)
        .header('content-disposition', contentDisposition(fileName))
        .send(createReadStream(fileStore.getPath(userId, key)));
    },
  });
}
