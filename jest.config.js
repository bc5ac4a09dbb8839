const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFiles: ['<rootDir>/test/support/setup-sql-js.js'],
  // A global is slow to read inside Jest's sandbox, and Drizzle reads these for every part of a query.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Object'],
};

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      roots: ['<rootDir>/test/unit'],
      testMatch: ['**/*.test.ts'],
      testEnvironment: 'node',
    },
    {
      ...sharedConfig,
      displayName: 'screens',
      preset: 'jest-expo/android',
      roots: ['<rootDir>/test/screens'],
      testMatch: ['**/*.test.tsx'],
      setupFiles: [...sharedConfig.setupFiles, '<rootDir>/test/support/setup-screens.js'],
      transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@shopify|sonner-native|standard-navigation))',
        // Already CommonJS, and a fifth of the code that a test loads. Its jest.mock calls still need hoisting.
        '/node_modules/expo-router/build/(?!testing-library)',
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
    },
    {
      ...sharedConfig,
      displayName: 'simulation',
      roots: ['<rootDir>/test'],
      testMatch: ['**/simulation/**/*.test.ts'],
      testEnvironment: 'node',
    },
  ],
};
