import type { CrashReporter } from './app-services';

export const DISABLED_CRASH_REPORTER: CrashReporter = {
  setUser: () => undefined,
  reportError: () => undefined,
};
