export type { AppleTokenVerifier } from './accounts/apple-token';
export type { ServerContext, ServerOptions } from './context';
export { createServer } from './create-server';
export { runServer } from './run-server';
export { loadEnvironment, loadSettings, type Environment } from './settings';
export { exitOnStartupError, StartupError } from './startup-error';
export type { SourceResponse, VerificationSource } from './verification/verification-source';
