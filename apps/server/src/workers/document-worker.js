// Worker threads do not inherit the TypeScript loader. The build replaces this file with a bundle.
import { register } from 'tsx/esm/api';

register();
export default (await import('./document-tasks.ts')).default;
