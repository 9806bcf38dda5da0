const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const shared = ['constants', 'types', 'domain', 'locales'];

/** Imports run one way: each folder may import only from itself and from those listed. */
const mayImport = {
  app: ['screens', 'components'],
  screens: ['components', 'hooks', 'lib', ...shared],
  components: ['hooks', 'lib', ...shared],
  hooks: ['lib', ...shared],
  widgets: ['lib', ...shared],
  lib: shared,
  backend: shared,
  ...Object.fromEntries(shared.map((folder) => [folder, shared])),
};
const folders = [...Object.keys(mayImport), 'dev', 'test'];
const tests = ['test/**', '**/*.test.{ts,tsx}'];

const deviceAdapters = {
  regex: '(^@/lib|^\\.\\.?)/device/',
  message: 'Only entry points import device adapters.',
};
const impure = {
  regex: '^(react|expo|firebase|node:)',
  message: 'Shared code uses no React, Firebase or I/O.',
};

function importRule(folder, allowed, ...more) {
  const patterns = folders
    .filter((other) => other !== folder && !allowed.includes(other))
    .map((other) => ({
      regex: `^(@|(\\.\\./)*\\.\\.)/${other}(/|$)`,
      message: `${folder}/ may not import from ${other}/.`,
      // The app takes the router's type, and nothing else, from the backend.
      allowTypeImports: folder === 'lib' && other === 'backend',
    }));
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [...patterns, ...more] }],
  };
}

module.exports = defineConfig(
  {
    ignores: ['**/dist/', '**/.expo/', '.dayward/', 'test-results/', '{,dev/phone/}{ios,android}/'],
  },
  expo,
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: typescript.parser },
    plugins: { '@typescript-eslint': typescript.plugin },
    rules: {
      '@typescript-eslint/array-type': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // tsc resolves every import already, and far faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { rules: { 'react/no-unknown-property': ['error', { ignore: ['onScrollEnd'] }] } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  Object.entries(mayImport).map(([folder, allowed]) => ({
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: tests,
    rules: importRule(folder, allowed, shared.includes(folder) ? impure : deviceAdapters),
  })),
  {
    files: ['lib/device/**/*.{ts,tsx}'],
    ignores: tests,
    rules: importRule('lib', ['widgets', ...shared]),
  },
  {
    files: ['index.ts', 'start.tsx'],
    rules: importRule('.', ['screens', 'lib', 'widgets', ...shared]),
  },
  {
    files: shared.map((folder) => `${folder}/**/*.ts`),
    ignores: tests,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Shared code is handed the time.' },
      ],
    },
  },
  prettier,
);
