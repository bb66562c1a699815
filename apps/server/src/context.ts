import type { AppleTokenVerifier } from './accounts/apple-token';
import type { Database } from './database/connection';
import type { FileStore } from './files/file-store';
import type { Settings } from './settings';
import type { VerificationSource } from './verification/verification-source';
import type { DocumentTasks } from './workers/document-tasks';
import type { RecognitionPool } from './workers/recognition-pool';
import type { WorkerPool } from './workers/worker-pool';
import type { FastifyBaseLogger } from 'fastify';
import type { RequestFilteringAgentOptions } from 'request-filtering-agent';

/** What an entry point passes to `createServer`. */
export interface ServerOptions {
  settings: Settings;
  verifyAppleToken: AppleTokenVerifier;
  /** Null if no gateway is configured. */
  verificationSource: VerificationSource | null;
  /** Browser origins that may call the API. The phone app needs none. */
  corsOrigin?: RegExp;
  /** Addresses that links in mail may resolve to. Defaults to public addresses only. */
  linkAddressFilter?: RequestFilteringAgentOptions;
}

/** The dependencies of routes, use cases and jobs. */
export interface ServerContext extends ServerOptions {
  log: FastifyBaseLogger;
  db: Database;
  fileStore: FileStore;
  recognitionPool: RecognitionPool;
  documentPool: WorkerPool<DocumentTasks>;
}
