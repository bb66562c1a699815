// Loads the worker from TypeScript source. The build puts a bundle in this file's place.
import { register } from 'tsx/esm/api';

register();
await import('./workers/document-tasks.ts');
