const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Dependencies that ship only ES modules or TypeScript, in addition to the preset's list.
const TRANSFORMED_PACKAGES = ['@shopify/flash-list', '@gorhom', 'mime/'];

/** Screen tests run the iOS code paths. All other tests use Vitest. */
module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test/screens', '<rootDir>/test/fakes', '<rootDir>/apps/mobile/src'],
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
  setupFiles: ['<rootDir>/test/screens/support/native-module-mocks.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/reset-device.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
  ),
  clearMocks: true,
  maxWorkers: 2,
  // The first test of a file also transforms and loads every route.
  testTimeout: 180_000,
};
