import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { App } from './app';
import type { ServerContext } from '../context';

export function registerHealthRoute(app: App, { db, recognitionPool }: ServerContext): void {
  app.route({
    method: 'GET',
    url: '/health',
    config: { isPublic: true },
    logLevel: 'warn',
    schema: {
      summary: 'Check that the database answers and the OCR models are loaded',
      response: { 200: z.object({ status: z.literal('ok') }) },
    },
    handler: async () => {
      await Promise.all([db.execute(sql`select 1`), recognitionPool.start()]);
      return { status: 'ok' } as const;
    },
  });
}
