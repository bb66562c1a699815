export { buildWebApp as setup } from './browser-build';
