import { connectDatabase, describeConnection } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { FileStore } from './files/file-store';
import { createApp } from './http/app';
import { registerRoutes } from './http/register-routes';
import { SmtpListener } from './inbox/smtp-listener';
import { ALL_JOBS } from './jobs/all-jobs';
import { JobRunner } from './jobs/job-runner';
import { rethrowAsStartupError } from './startup-error';
import { createDocumentPool } from './workers/document-pool';
import { RecognitionPool } from './workers/recognition-pool';

import type { ServerContext, ServerOptions } from './context';

export interface Server {
  context: ServerContext;
  /** Migrates the database, then starts the API, the mailbox and the job runner. */
  start(): Promise<{ url: string; inboxPort: number }>;
  /** Stops accepting work, and resolves when the work in progress has finished. */
  stop(): Promise<void>;
}

export async function createServer(options: ServerOptions): Promise<Server> {
  const { settings } = options;
  const app = await createApp(settings, options.corsOrigin);
  const { db, pool } = connectDatabase(settings.databaseUrl);
  const context: ServerContext = {
    ...options,
    db,
    log: app.log,
    fileStore: new FileStore(settings.filesDir),
    recognitionPool: new RecognitionPool(settings),
    documentPool: createDocumentPool(settings),
  };
  registerRoutes(app, context);
  const smtpListener = new SmtpListener(context);
  const jobRunner = new JobRunner(context, pool, ALL_JOBS);

  return {
    context,

    async start() {
      await migrateDatabase(pool).catch(
        rethrowAsStartupError(`Cannot use ${describeConnection(settings.databaseUrl)}`),
      );
      await context.fileStore.initialize().catch(rethrowAsStartupError('Cannot use FILES_DIR'));
      const inboxPort = await smtpListener
        .start()
        .catch(rethrowAsStartupError('Cannot listen on INBOX_PORT'));
      const url = await app
        .listen({ host: settings.host, port: settings.port })
        .catch(rethrowAsStartupError('Cannot listen on PORT'));
      jobRunner.start();
      return { url, inboxPort };
    },

    async stop() {
      await Promise.all([app.close(), smtpListener.stop(), jobRunner.stop()]);
      context.recognitionPool.stop();
      context.documentPool.stop();
      await pool.end();
    },
  };
}
