import { DISABLED_CRASH_REPORTER } from './disabled-crash-reporter';

import type { CrashReporter } from './app-services';

/** @bugsnag/expo throws on import in a browser. */
export function createCrashReporter(): CrashReporter {
  return DISABLED_CRASH_REPORTER;
}
