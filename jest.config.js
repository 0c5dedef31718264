const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'kdbush',
  'supercluster',
  'uuid',
];

// It equals UTC in January, and has daylight saving changes to test.
process.env.TZ = 'Europe/London';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: [
    '@shopify/flash-list/jestSetup.js',
    'react-native-gesture-handler/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setUpJest.ts'],
  // `npm test` runs the other suites at the same time.
  maxWorkers: '75%',
  testTimeout: 120_000,
  // The ES module build reads `process.env`, which is slow in Jest's sandbox.
  moduleNameMapper: {
    '^mobx(-react-lite)?$': '<rootDir>/node_modules/mobx$1/dist/index.js',
  },
  // So is every other global variable that is not listed here.
  sandboxInjectedGlobals: [
    'Array',
    'Error',
    'Math',
    'Object',
    'Reflect',
    'Set',
  ],
  transform: { '^.+\\.(js|ts|tsx)$': '<rootDir>/test/jestTransformer.js' },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};
