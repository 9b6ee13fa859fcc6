const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**', 'playwright.config.ts'];

const DEVELOPMENT_IMPORTS = {
  regex: '^@test/|^(\\.\\.?/)+(dev|test|e2e)(/|$)|/__tests__/',
  message: 'Production code must not import development or test code.',
};
const FEATURE_IMPORTS = {
  regex: '^(@/|(\\.\\./)+)features/',
  message: 'Shared code must not import from features/.',
};

module.exports = defineConfig([
  globalIgnores([
    'server',
    'android',
    'ios',
    'playwright-report',
    'test-results',
    '**/dist',
    '**/.expo',
    'src/api/schema.generated.ts',
  ]),
  expoConfig,
  {
    // TypeScript already checks every import, and these rules parse all of node_modules again.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
  },
  {
    files: ['index.ts', 'src/**', 'modules/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }],
    },
  },
  {
    files: ['src/{api,components,i18n,lib,motion,query,services,stores,theme}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, FEATURE_IMPORTS] }],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['test/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
]);
