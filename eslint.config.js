const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const LAYERS = ['app', 'presentation', 'core', 'adapters', 'dev', 'test', 'bench'];

const NATIVE_PACKAGES = {
  regex: '^(react$|react[-/]|@react-native|expo|@expo|@shopify/|@tanstack/react|sonner-native|twrnc)',
  allowTypeImports: true,
  message: 'core/ must not import React, React Native or a native module. Declare a service interface.',
};

// TypeScript and Node have these built-ins, and the Hermes of React Native 0.86 does not.
const MISSING_HERMES_PROPERTIES = [
  { property: 'toBase64' },
  { property: 'toSorted' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const MISSING_HERMES_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
];

const PHONE_SYNTAX_RESTRICTIONS = [
  {
    selector:
      'CallExpression[callee.object.arguments.length=0][callee.object.callee.property.name=/^(keys|values|entries)$/]',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
  },
  {
    selector: 'JSXAttribute[name.name="accessibilityRole"]',
    message: 'Use role: Android throws on an accessibilityRole that it does not know.',
  },
];

/** Lets `files` import only `allowedLayers`, whether by alias or by relative path. */
function restrictLayers(files, allowedLayers, ...otherPatterns) {
  const forbiddenLayers = LAYERS.filter((layer) => !allowedLayers.includes(layer));
  const layerPattern = {
    regex: `^(@/|\\./|(\\.\\./)+)(${forbiddenLayers.join('|')})/`,
    message: `${files} may import only from: ${allowedLayers.join(', ')}.`,
  };
  return {
    files: [files],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [layerPattern, ...otherPatterns] }],
    },
  };
}

module.exports = defineConfig([
  {
    ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'server/', 'test-results/', 'playwright-report/'],
  },
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks the same, and these rules parse every imported package.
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
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['test/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Metro inlines process.env only in the app's bundle, and these files run in Node.
  {
    files: ['bench/**', 'dev/screenshots/**', 'scripts/**', 'test/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  // Playwright names a fixture's callback `use`, which is not React's hook.
  { files: ['test/e2e/**', 'dev/screenshots/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['index.tsx', '{adapters,app,core,locales,presentation}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', ...MISSING_HERMES_GLOBALS],
      'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX_RESTRICTIONS],
    },
  },
  restrictLayers('index.tsx', ['presentation', 'core', 'adapters']),
  restrictLayers('app/**/*.{ts,tsx}', ['presentation', 'core']),
  restrictLayers('presentation/**/*.{ts,tsx}', ['presentation', 'core']),
  restrictLayers('adapters/**/*.ts', ['adapters', 'core']),
  restrictLayers('core/**/*.ts', ['core'], NATIVE_PACKAGES),
]);
