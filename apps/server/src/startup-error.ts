/** A configuration error whose message tells the operator what to change. */
export class StartupError extends Error {
  override name = 'StartupError';
}

/** Returns the innermost message. A refused connection to localhost is an empty AggregateError. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause === undefined ? error.message : describeError(error.cause);
}

/** Creates a rejection handler that prefixes the error's message with `summary`. */
export function rethrowAsStartupError(summary: string): (error: unknown) => never {
  return (error) => {
    throw new StartupError(`${summary}: ${describeError(error)}`, { cause: error });
  };
}

/** Prints a StartupError without its stack trace and exits. Rethrows any other error. */
export function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
