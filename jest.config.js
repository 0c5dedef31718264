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

// Workers inherit these V8 flags. Each test file runs its modules afresh, so most
// optimized code and early garbage collection would be wasted.
process.execArgv.push(
  '--initial-old-space-size=256',
  '--heap-growing-percent=200',
  '--retain-maps-for-n-gc=0',
  '--min-semi-space-size=32',
  '--max-semi-space-size=32',
  '--no-flush-bytecode',
  '--single-threaded-gc',
  process.versions.node.startsWith('20.')
    ? '--interrupt-budget=1500000'
    : '--invocation-count-for-turbofan=60000',
  `--require=${require.resolve('./test/setUpJestWorker')}`,
);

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
  maxWorkers: '50%',
  testTimeout: 120_000,
  moduleNameMapper: {
    // The shared packages would load the backend's copy beside the app's.
    '^zod$': require.resolve('zod'),
    // The ES module build reads `process.env`, which is slow in Jest's sandbox.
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
