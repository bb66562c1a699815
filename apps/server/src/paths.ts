import { fileURLToPath } from 'node:url';

// These paths hold both for this file in src/ and for the bundles in dist/.
function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export const MIGRATIONS_DIRECTORY = resolvePath('../migrations');
export const RECOGNITION_WORKER_PATH = resolvePath('recognition-worker.js');
export const DOCUMENT_WORKER_PATH = resolvePath('document-worker.js');
