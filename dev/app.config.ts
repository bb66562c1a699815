// Expo transpiles only this file; the hook lets it import the app's TypeScript config.
import 'tsx/cjs';

import appConfig from '../apps/mobile/app.config';

import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  ...appConfig,
  // Route types are generated in apps/mobile; this workspace has no route directory.
  experiments: { ...appConfig.experiments, typedRoutes: false },
};

export default config;
