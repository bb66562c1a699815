import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

// A workspace may import only the workspaces listed after it.
const WORKSPACES = [
  'dev',
  'bench',
  'test',
  'apps/mobile',
  'apps/server',
  'packages/recognition',
  'packages/documents',
  'packages/domain',
];

const MOBILE_SHARED_LAYERS = ['components', 'theme', 'storage', 'stores', 'services'];

const importZones = [
  ...WORKSPACES.slice(1).map((target, index) => ({ target, from: WORKSPACES.slice(0, index + 1) })),
  { target: 'apps/mobile', from: ['apps/server', 'packages/recognition', 'packages/documents'] },
  { target: 'apps/mobile/src/features', from: 'apps/mobile/src/app' },
  {
    target: MOBILE_SHARED_LAYERS.map((layer) => `apps/mobile/src/${layer}`),
    from: ['apps/mobile/src/app', 'apps/mobile/src/features'],
  },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/.data', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: {
      'import/resolver': {
        typescript: { project: `${import.meta.dirname}/apps/mobile/tsconfig.json` },
      },
    },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index'], 'type'],
          pathGroups: [
            { pattern: '@shipiao/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: ['builtin', 'type'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc reports the same errors without parsing every dependency again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['apps/*/src/**', 'packages/**'],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['packages/domain/**', 'apps/mobile/src/**'],
    ignores: TEST_FILES,
    rules: { 'import/no-nodejs-modules': 'error' },
  },
  {
    files: TEST_FILES,
    rules: {
      'import/no-restricted-paths': 'off',
      '@typescript-eslint/explicit-function-return-type': 'off',
    },
  },
);
