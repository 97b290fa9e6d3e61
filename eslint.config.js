const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** From top to bottom. A directory imports only from its own layer and the layers below it. */
const LAYERS = [
  ['tests'],
  ['bench'],
  ['dev'],
  ['app'],
  ['components'],
  ['lib/hooks', 'lib/stores'],
  ['lib/platform'],
  ['lib/firebase'],
  ['lib/services'],
  ['lib/backup'],
  ['lib/db'],
  ['lib/reports'],
  ['lib/charts'],
  ['lib/trends'],
  ['lib/measures'],
  ['lib/i18n'],
  ['lib/theme'],
  ['lib/ecg'],
  ['types'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['output', 'functions/build', '**/.expo']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      // dev/ has its own package.json, so its imports of the app would count as external.
      'import/internal-regex': '^@/',
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks these, and the rules would parse every imported package to do the same.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{app,components,lib}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'Buffer', 'window', 'document', 'crypto', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatRange'].map((property) => ({
          property,
          message: 'Hermes lacks it.',
        })),
        ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property, message: 'Hermes lacks it.' }),
        ),
      ],
    },
  },
  {
    // An inline `require` is how Metro defers the evaluation of a bundled module.
    files: ['lib/i18n/languages.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);
