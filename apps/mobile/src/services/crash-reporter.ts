import Bugsnag, { type Event } from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';

import { DISABLED_CRASH_REPORTER } from './disabled-crash-reporter';

import type { CrashReporter } from './app-services';

/** The metadata sections in which Bugsnag serializes a thrown value that is not an Error. */
const THROWN_VALUE_SECTIONS = [
  'notify()',
  'ErrorUtils globalHandler',
  'promise rejection tracking',
  'error cause',
];

/** Keeps error classes, stack traces and the user ID. Any free text could quote an invoice. */
function redactEvent(event: Event, userId: string | null): void {
  for (const error of event.errors) error.errorMessage = '';
  event.context = undefined;
  for (const section of THROWN_VALUE_SECTIONS) event.clearMetadata(section);
  // Bugsnag generates a persistent device ID, which it also uses as the default user ID.
  event.device.id = undefined;
  event.setUser(userId ?? undefined);
}

export function createCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return DISABLED_CRASH_REPORTER;

  // Bugsnag subscribes to NetInfo, which on iOS would poll a Google URL that is blocked in China.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let currentUserId: string | null = null;
  const client = Bugsnag.createClient({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    onError: (event) => redactEvent(event, currentUserId),
  });

  return {
    setUser: (userId) => {
      currentUserId = userId;
    },
    reportError: (error) => client.notify(error),
  };
}
