import { z } from 'zod';

const settingsSchema = z.object({
  EXPO_PUBLIC_SERVER_URL: z.url({ protocol: /^https$/ }),
  EXPO_PUBLIC_APPLE_SERVICES_ID: z.string().min(1),
  EXPO_PUBLIC_BUGSNAG_API_KEY: z.string().optional(),
});

interface AppSettings {
  /** Has no trailing slash. */
  serverUrl: string;
  appleServicesId: string;
  bugsnagApiKey: string | undefined;
}

/** Reads the settings that were inlined at build time. Throws if one is missing or malformed. */
export function loadAppSettings(): AppSettings {
  // Expo inlines only static `process.env.NAME` expressions.
  const settings = settingsSchema.parse({
    EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL,
    EXPO_PUBLIC_APPLE_SERVICES_ID: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
    EXPO_PUBLIC_BUGSNAG_API_KEY: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
  });
  return {
    serverUrl: settings.EXPO_PUBLIC_SERVER_URL.replace(/\/+$/, ''),
    appleServicesId: settings.EXPO_PUBLIC_APPLE_SERVICES_ID,
    bugsnagApiKey: settings.EXPO_PUBLIC_BUGSNAG_API_KEY,
  };
}
