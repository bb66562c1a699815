import { constants } from 'node:zlib';

import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastifyHelmet from '@fastify/helmet';
import fastifyMultipart from '@fastify/multipart';
import fastifyRateLimit from '@fastify/rate-limit';
import { MAX_UPLOAD_BYTES } from '@shipiao/domain';
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { ApiError } from './api-error';
import { sendError } from './error-handler';
import { serializeError, serializeRequest } from './log-serializers';
import { registerOpenApi } from './openapi';
import { MINUTE_MS } from '../durations';

import type { Settings } from '../settings';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';

// Long enough to upload the largest file over a slow mobile connection.
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;
const CORS_MAX_AGE_SECONDS = 3600;

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Creates the Fastify instance with its plugins and error handling, but without routes. */
export async function createApp(settings: Settings, corsOrigin?: RegExp): Promise<App> {
  const app = fastify({
    logger: {
      level: settings.logLevel,
      serializers: { req: serializeRequest, err: serializeError },
    },
    trustProxy: settings.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No ${request.method} route matches the path`);
  });
  allowEmptyJsonBody(app);
  closeConnectionsWhenDrained(app);

  await app.register(fastifyHelmet, { crossOriginResourcePolicy: corsOrigin === undefined });
  if (corsOrigin) {
    await app.register(fastifyCors, {
      origin: corsOrigin,
      methods: ['GET', 'POST', 'PATCH', 'DELETE'],
      exposedHeaders: ['content-disposition', 'retry-after'],
      maxAge: CORS_MAX_AGE_SECONDS,
    });
  }
  await app.register(fastifyCompress, {
    encodings: ['gzip'],
    zlibOptions: { level: constants.Z_BEST_SPEED },
    globalDecompression: false,
  });
  await app.register(fastifyMultipart, { limits: { fileSize: MAX_UPLOAD_BYTES, parts: 10 } });
  await app.register(fastifyRateLimit, {
    global: false,
    errorResponseBuilder: (_request, { max, after }) =>
      new ApiError('rate_limited', `Rate limit of ${max} requests exceeded; retry in ${after}`),
  });
  await registerOpenApi(app);
  return app;
}

/** `close` ends only the connections that are idle at that moment, then waits for the others. */
function closeConnectionsWhenDrained(app: App): void {
  app.addHook('onResponse', async () => {
    if (!app.server.listening) app.server.closeIdleConnections();
  });
}

/** Many clients send a JSON Content-Type on every call. Fastify rejects those without a body. */
function allowEmptyJsonBody(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
}
