const { dependencies: appDependencies } = require('./apps/mobile/package.json');

// dev/ and test/ must load the app's own copy of each library, so they do not declare them again.
const APP_PACKAGES = ['@shipiao/mobile', ...Object.keys(appDependencies)];
const TEST_FILES = '**/*.test.{ts,tsx}';

module.exports = {
  workspaces: {
    '.': {},
    'apps/mobile': {
      entry: [TEST_FILES, 'src/app/**/*.{ts,tsx}', 'src/**/*.web.{ts,tsx}'],
      // Peer dependencies of Bugsnag's plugins.
      ignoreDependencies: ['expo-application', 'expo-device'],
    },
    'apps/server': { entry: [TEST_FILES, 'src/*-worker.js'] },
    'packages/*': { entry: [TEST_FILES, 'src/**/*-thread.js'], includeEntryExports: true },
    bench: { entry: [TEST_FILES] },
    dev: { ignoreDependencies: APP_PACKAGES },
    test: { entry: [TEST_FILES], ignoreDependencies: [...APP_PACKAGES, '@bugsnag/delivery-expo'] },
  },
};
