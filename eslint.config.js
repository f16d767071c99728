const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const bans = require('./scripts/lint/bans');
const layers = require('./scripts/lint/layers');

const TESTS = ['**/*.test.{ts,tsx}', 'src/testing/**', 'e2e/**'];

// The app does not use the React Compiler, whose checks run it over every file.
const reactCompilerRules = expo
  .flatMap((config) => Object.keys(config.rules ?? {}))
  .filter((rule) => /^react-hooks\/(?!rules-of-hooks|exhaustive-deps)/.test(rule));

// TypeScript checks these already, and they would parse every package to do it again.
const slowImportRules = ['export', 'named', 'namespace', 'no-named-as-default', 'no-named-as-default-member'];

const off = (rules) => Object.fromEntries(rules.map((rule) => [rule, 'off']));

module.exports = defineConfig([
  globalIgnores(['dist', '.cache', '.expo', 'ios', 'android', 'test-results', 'playwright-report']),
  expo,
  {
    rules: {
      ...off(reactCompilerRules),
      ...off(slowImportRules.map((rule) => `import/${rule}`)),
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict.map(({ rules }) => ({ rules: rules ?? {} }))],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(json|png|wav|woff2)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [layers, bans],
  },
  {
    files: TESTS,
    rules: off(['@typescript-eslint/no-require-imports', '@typescript-eslint/no-non-null-assertion']),
  },
]);
